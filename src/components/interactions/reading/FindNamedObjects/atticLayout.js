import { createCenteredFrame } from '../../../../utils/frames';

const OBJECT_SIZE = 88;

export const ATTIC_FRAME = { x: 0, y: 0, width: 320, height: 380 };

/** The beam starts here, clear of every object. */
export const BEAM_START = { x: 160, y: 296 };

/** Where an object can stand: on the two shelves, or on the floor. */
export const OBJECT_FRAMES = [
  { x: 58, y: 72 },
  { x: 160, y: 72 },
  { x: 262, y: 72 },
  { x: 70, y: 182 },
  { x: 250, y: 182 },
  { x: 52, y: 316 },
  { x: 268, y: 316 },
].map(center => createCenteredFrame(center, OBJECT_SIZE));
