import { createCenteredFrame } from '../../../../utils/frames';
import { HAND_SHAPES } from '../clockHandShapes';

export const CLOCK_CENTER = { x: 160, y: 192 };
export const CLOCK_SIZE = 232;
export const CLOCK_FRAME = createCenteredFrame(CLOCK_CENTER, CLOCK_SIZE);
const UNIT = CLOCK_SIZE / 200;

/** Distances of the hands' grips from CLOCK_CENTER, in stage units. */
export const GRIP_RADII = {
  hour: HAND_SHAPES.hour.gripRadius * UNIT,
  minute: HAND_SHAPES.minute.gripRadius * UNIT,
};
