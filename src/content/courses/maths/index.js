import { BALANCE_SCALE_GAME } from './balanceScale';
import { COMPOSE_SHAPES_GAME } from './composeShapes';
import { COUNT_OBJECTS_GAME } from './countObjects';
import { DISTRIBUTE_ITEMS_GAME } from './distributeItems';

export const MATHS_GAMES = [
  COUNT_OBJECTS_GAME,
  DISTRIBUTE_ITEMS_GAME,
  BALANCE_SCALE_GAME,
  COMPOSE_SHAPES_GAME,
];
