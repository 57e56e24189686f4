import { BASICS_THEMES } from './basics';
import { EVERYDAY_THEMES } from './everyday';
import { NATURE_THEMES } from './nature';
import { PEOPLE_THEMES } from './people';

/**
 * The characters proposed for handwriting. A row is
 * `[char, jyutping, English gloss, illustration id?]`. After a change, run
 * `npm run build:characters` and `npm run verify:characters`.
 */
export const THEMES = [
  ...BASICS_THEMES,
  ...PEOPLE_THEMES,
  ...NATURE_THEMES,
  ...EVERYDAY_THEMES,
];
