import { STAGE_HEIGHT, STAGE_WIDTH } from '../../../config/constants';
import { useLayout } from '../../../hooks/useLayout';

const HEADER_HEIGHT = 72;
const MINIMUM_PROMPT_HEIGHT = 96;
const PROMPT_SHARE = 0.2;

/** Gives the stage all the room that it can use, and the prompt the rest. */
export function usePlayerLayout() {
  const { width, safeHeight, uiScale, isCompact } = useLayout();
  const availableHeight =
    safeHeight - (HEADER_HEIGHT + (isCompact ? 0 : 16)) * uiScale;
  const minimumPromptHeight = Math.max(
    MINIMUM_PROMPT_HEIGHT,
    availableHeight * PROMPT_SHARE,
  );
  const stageScale = Math.min(
    width / STAGE_WIDTH,
    (availableHeight - minimumPromptHeight) / STAGE_HEIGHT,
  );
  return {
    stageScale,
    promptHeight: Math.min(
      availableHeight - STAGE_HEIGHT * stageScale,
      240 * uiScale,
    ),
    promptWidth: Math.min(width, STAGE_WIDTH * stageScale * 1.1),
  };
}
