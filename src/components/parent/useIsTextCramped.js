import { useWindowDimensions } from 'react-native';

/** The window width, divided by the system font scale, below which a long word does not fit beside a picture. */
const MINIMUM_SCALED_WIDTH = 270;

/** Returns true when large system text needs the width of decorative pictures. */
export function useIsTextCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_SCALED_WIDTH;
}
