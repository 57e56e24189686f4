import clamp from 'lodash/clamp';
import { STAGE_WIDTH } from '../../../config/constants';
import { TOUCH_TARGETS } from '../../../config/theme';
import { createCenteredFrame, getFrameCenter } from '../../../utils/frames';

/**
 * Returns the touch target of a piece drawn on `frame`: at least
 * TOUCH_TARGETS.child on each side, and horizontally within `bounds`.
 */
export function getTargetFrame(frame, bounds = { x: 0, width: STAGE_WIDTH }) {
  const targetFrame = createCenteredFrame(
    getFrameCenter(frame),
    Math.max(frame.width, TOUCH_TARGETS.child),
    Math.max(frame.height, TOUCH_TARGETS.child),
  );
  const maximumX = bounds.x + bounds.width - targetFrame.width;
  return { ...targetFrame, x: clamp(targetFrame.x, bounds.x, maximumX) };
}
