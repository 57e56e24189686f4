import { SCREEN_MARGIN } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';

const HEADER_HEIGHT = 86;

/** Returns the frame, in window points, between the header of a round and the home bar. */
export function usePlayArea() {
  const { width, safeHeight, insets, uiScale } = useLayout();
  const margin = 0.75 * SCREEN_MARGIN * uiScale;
  const headerHeight = HEADER_HEIGHT * uiScale;
  return {
    x: margin,
    y: insets.top + headerHeight,
    width: width - 2 * margin,
    height: safeHeight - headerHeight - margin,
  };
}
