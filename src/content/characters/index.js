import { ROUTES } from '../../config/routeNames';
import { defineTracingGame } from './defineTracingGame';
import { CHARACTER_SETS, HANDWRITING_GAME_ID } from './handwritingCharacters';

export {
  HANDWRITING_CHARACTERS,
  findHandwritingCharacter,
  getStrokeData,
} from './handwritingCharacters';

export const HANDWRITING_GAME = defineTracingGame({
  id: HANDWRITING_GAME_ID,
  subject: 'chinese',
  title: { zhHant: '寫字板', en: 'Writing Pad' },
  illustration: 'tile_trace_characters',
  routeName: ROUTES.handwritingSets,
  padRouteName: ROUTES.handwritingPad,
  sets: CHARACTER_SETS,
});

export const HANDWRITING_GAMES = [HANDWRITING_GAME];
