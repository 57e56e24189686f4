import { CHINESE_LADDER } from './chinese';
import { ENGLISH_LADDER } from './english';
import { GENERAL_KNOWLEDGE_LADDER } from './generalKnowledge';
import { LOGIC_LADDER } from './logic';
import { MATHEMATICS_LADDER } from './mathematics';
import { TIME_MONEY_LADDER } from './timeMoney';
import { createCantoneseClip } from '../clips';

/** The six ladders, each `{ id, title, titleAudio, illustration, items }`. `id` keys stored ladder progress. */
export const PRACTICE_SUBJECTS = [
  CHINESE_LADDER,
  ENGLISH_LADDER,
  MATHEMATICS_LADDER,
  LOGIC_LADDER,
  GENERAL_KNOWLEDGE_LADDER,
  TIME_MONEY_LADDER,
];

export const PRACTICE_ITEMS = PRACTICE_SUBJECTS.flatMap(({ items }) => items);

export const PRACTICE_SPEECH = {
  welcome: createCantoneseClip('呢度係練習室。揀一條梯，同我一齊爬上去啦！'),
  climb: createCantoneseClip('答啱五題，就可以再爬高一級！'),
};
