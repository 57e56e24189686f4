import { PALETTE } from '../../../config/theme';

/** Lengths are in hundredths of the clock's radius. */
export const HAND_SHAPES = {
  hour: { length: 42, gripRadius: 29, width: 10, color: PALETTE.coral700 },
  minute: { length: 61, gripRadius: 50, width: 6, color: PALETTE.blue700 },
};
