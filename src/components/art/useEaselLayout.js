import { TOUCH_TARGETS } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';

const HEADER_HEIGHT = 78;
const MARGIN = 10;
const TRAY_PADDING = 8;
// A second palette row may shrink the paper to this share of the screen's width.
const MINIMUM_PAPER_SHARE = 0.75;

/**
 * Sizes a paper of `aspectRatio` (width over height) above `toolRowCount` rows
 * of tools and a palette, which has two rows where the height allows.
 */
export function useEaselLayout(aspectRatio, toolRowCount) {
  const { width, safeHeight, uiScale } = useLayout();
  const cellSize = TOUCH_TARGETS.child * uiScale;
  const fitPaperWidth = paletteRowCount =>
    Math.min(
      width - 2 * MARGIN,
      aspectRatio *
        (safeHeight -
          (HEADER_HEIGHT + MARGIN + TRAY_PADDING) * uiScale -
          (toolRowCount + paletteRowCount) * cellSize),
    );
  const paletteRowCount =
    fitPaperWidth(2) >= MINIMUM_PAPER_SHARE * width ? 2 : 1;
  return {
    cellSize,
    paletteRowCount,
    paperWidth: Math.floor(fitPaperWidth(paletteRowCount)),
  };
}
