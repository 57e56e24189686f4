import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsRunning() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
