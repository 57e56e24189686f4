import { CLASSIFY_OBJECTS_GAME } from './classifyObjects';
import { EXTEND_PATTERN_GAME } from './extendPattern';
import { SEQUENCE_COMMANDS_GAME } from './sequenceCommands';
import { TRACE_MAZE_GAME } from './traceMaze';

export const LOGIC_GAMES = [
  CLASSIFY_OBJECTS_GAME,
  TRACE_MAZE_GAME,
  EXTEND_PATTERN_GAME,
  SEQUENCE_COMMANDS_GAME,
];
