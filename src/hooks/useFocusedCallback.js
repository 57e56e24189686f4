import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that calls `callback` only while the screen has focus. A
 * repeated tap arrives after the first has navigated away, and is ignored.
 */
export function useFocusedCallback(callback) {
  const navigation = useNavigation();
  return (...args) => {
    if (navigation.isFocused()) {
      callback(...args);
    }
  };
}
