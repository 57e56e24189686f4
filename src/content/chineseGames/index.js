import { COMPOSE_CHARACTERS_GAME } from './composeCharacters';
import { COMPOSE_WORDS_GAME } from './composeWords';
import { RECOGNISE_CHARACTERS_GAME } from './recogniseCharacters';

export const CHINESE_GAMES = [
  RECOGNISE_CHARACTERS_GAME,
  COMPOSE_CHARACTERS_GAME,
  COMPOSE_WORDS_GAME,
];
