import zip from 'lodash/zip';
import { EMOTIONS_GAMES } from './emotions';
import { GENERAL_KNOWLEDGE_GAMES } from './generalKnowledge';
import { LOGIC_GAMES } from './logic';
import { MATHS_GAMES } from './maths';
import { READING_GAMES } from './reading';
import { TIME_AND_MONEY_GAMES } from './timeAndMoney';

/** The games of Chapter 1 in path order. The areas alternate, so that neighbours differ. */
export const COURSE_GAMES = zip(
  MATHS_GAMES,
  LOGIC_GAMES,
  GENERAL_KNOWLEDGE_GAMES,
  READING_GAMES,
  TIME_AND_MONEY_GAMES,
  EMOTIONS_GAMES,
)
  .flat()
  .filter(Boolean);
