import { CLASSIFY_OBJECTS_GAME } from './classifyObjects';

export const LOGIC_GAMES = [CLASSIFY_OBJECTS_GAME];
