import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const REFERENCE_PHONE = { width: 390, height: 760 };
const MAXIMUM_UI_SCALE = 1.5;
const COMPACT_HEIGHT = 660;

/**
 * Describes the window. `uiScale` is 1 on phones and up to 1.5 on tablets.
 * `safeHeight` excludes the system bars, and `isCompact` marks short phones.
 */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const uiScale = clamp(
    Math.min(
      width / REFERENCE_PHONE.width,
      safeHeight / REFERENCE_PHONE.height,
    ),
    1,
    MAXIMUM_UI_SCALE,
  );
  return {
    width,
    height,
    insets,
    safeHeight,
    uiScale,
    isCompact: safeHeight < COMPACT_HEIGHT,
  };
}
