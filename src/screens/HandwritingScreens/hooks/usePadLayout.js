import { EDGE_HEIGHT } from '../../../components/shared/RaisedButton';
import { SCREEN_MARGIN, TOUCH_TARGETS } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';

const HEADER_GAP = 12;
const MAXIMUM_DINO_SIZE = 170;
/** A larger pad needs strokes longer than a small arm makes comfortably. */
const MAXIMUM_PAD_SIZE = 600;
const PHONE_CONTENT_WIDTH = 358;

/** Sizes the parts of the pad screen so that it never scrolls. The pad takes all that it can. */
export function usePadLayout() {
  const { width, safeHeight, uiScale, isCompact } = useLayout();
  const gap = (isCompact ? 8 : 14) * uiScale;
  const buttonSize = TOUCH_TARGETS.child * uiScale;
  const buttonGap = 8 * uiScale;
  const buttonRowHeight = buttonSize + EDGE_HEIGHT;
  const cardHeight = (isCompact ? 78 : 112) * uiScale;
  const availableWidth = width - 2 * SCREEN_MARGIN * uiScale;
  const heightBelowCard =
    safeHeight - buttonRowHeight - cardHeight - 4 * gap - EDGE_HEIGHT;
  const padSize = Math.floor(
    Math.min(
      MAXIMUM_PAD_SIZE,
      availableWidth,
      heightBelowCard - buttonRowHeight,
    ),
  );
  const contentWidth = Math.min(
    availableWidth,
    Math.max(padSize, PHONE_CONTENT_WIDTH),
  );
  const dinoSize = Math.min(
    MAXIMUM_DINO_SIZE * uiScale,
    heightBelowCard - padSize,
    contentWidth - 3 * (buttonSize + buttonGap),
  );
  return {
    buttonGap,
    buttonSize,
    cardHeight,
    contentWidth,
    dinoSize,
    padSize,
    stripCellSize: 39 * uiScale,
    stripWidth: availableWidth - buttonSize - HEADER_GAP,
  };
}
