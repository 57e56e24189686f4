import { CHINESE_INTERACTIONS } from './chinese';
import { EMOTIONS_INTERACTIONS } from './emotions';
import { ENGLISH_INTERACTIONS } from './english';
import { GENERAL_KNOWLEDGE_INTERACTIONS } from './generalKnowledge';
import { LOGIC_INTERACTIONS } from './logic';
import { MATHS_INTERACTIONS } from './maths';
import { PRACTICE_INTERACTIONS } from './practice';
import { READING_INTERACTIONS } from './reading';
import { TIME_AND_MONEY_INTERACTIONS } from './timeAndMoney';

/*
 * Maps a question's `interaction` to a loader of its component. An interaction
 * draws on the stage, receives `{ question, feedback, onAnswer }`, and never
 * scores, stores or navigates. `feedback` is `{ isCorrect, missCount,
 * lastResponse, isHintVisible, isGuideVisible }`.
 */
export const INTERACTION_LOADERS = {
  chooseCard: () => require('./ChooseCard').ChooseCard,
  ...CHINESE_INTERACTIONS,
  ...EMOTIONS_INTERACTIONS,
  ...ENGLISH_INTERACTIONS,
  ...GENERAL_KNOWLEDGE_INTERACTIONS,
  ...LOGIC_INTERACTIONS,
  ...MATHS_INTERACTIONS,
  ...PRACTICE_INTERACTIONS,
  ...READING_INTERACTIONS,
  ...TIME_AND_MONEY_INTERACTIONS,
};
