import { ROUTES } from '../../config/routeNames';
import { defineTracingGame } from '../characters/defineTracingGame';
import { LETTER_GAME_ID, LETTER_SETS } from './handwritingLetters';

export {
  HANDWRITING_LETTERS,
  findHandwritingLetter,
  getLetterStrokeData,
} from './handwritingLetters';
export { GUIDE_LINES } from './letterStrokes';

export const LETTER_GAME = defineTracingGame({
  id: LETTER_GAME_ID,
  subject: 'english',
  title: { zhHant: '寫字母', en: 'Letter Trails' },
  illustration: 'tile_trace_letters',
  routeName: ROUTES.letterSets,
  padRouteName: ROUTES.letterPad,
  sets: LETTER_SETS,
});

export const LETTER_GAMES = [LETTER_GAME];
