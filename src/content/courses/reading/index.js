import { CONNECT_CHARACTERS_GAME } from './connectCharacters';
import { FIND_NAMED_OBJECTS_GAME } from './findNamedObjects';
import { ORDER_STORY_PANELS_GAME } from './orderStoryPanels';
import { TAP_SYLLABLES_GAME } from './tapSyllables';

export const READING_GAMES = [
  FIND_NAMED_OBJECTS_GAME,
  TAP_SYLLABLES_GAME,
  CONNECT_CHARACTERS_GAME,
  ORDER_STORY_PANELS_GAME,
];
