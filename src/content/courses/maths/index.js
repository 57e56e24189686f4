import { COUNT_OBJECTS_GAME } from './countObjects';

export const MATHS_GAMES = [COUNT_OBJECTS_GAME];
