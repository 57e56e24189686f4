import range from 'lodash/range';
import { createCantoneseClip } from '../clips';
import { defineGame } from '../defineGame';
import { getWord } from '../vocabulary';
import {
  createCharacterChoice,
  createCharacterItem,
  createSlotAnswer,
  createSlots,
  listGaps,
} from './characterChoices';
import { TRAIN_SETS } from './trainSets';

// prettier-ignore
const PROMPTS = {
  oneGap: {
    prompt: { zhHant: '空車卡少了哪一個字？', en: 'Which character goes in the empty wagon?' },
    promptAudio: createCantoneseClip('仲差一個字就開得車喇，搵吓吖。'),
  },
  allGaps: {
    prompt: { zhHant: '請把字排好，組成詞語。', en: 'Load the characters in order to make the word.' },
    promptAudio: createCantoneseClip('將啲字排好，砌出呢個詞語吖。'),
  },
};

function createTrainQuestion({ wordId, distractors, gapIndex, hasGapGuide }) {
  const { chinese, jyutping, chineseAudio, illustration } = getWord(wordId);
  const syllables = jyutping.split(' ');
  const parts = Array.from(chinese, (char, index) =>
    createCharacterChoice(char, syllables[index]),
  );
  const hasOneGap = gapIndex !== undefined;
  const gapIndexes = hasOneGap ? [gapIndex] : range(parts.length);
  const slots = createSlots(parts, gapIndexes);
  const gapItems = listGaps(slots).map(({ id }) => createCharacterItem(id));
  return {
    ...(hasOneGap ? PROMPTS.oneGap : PROMPTS.allGaps),
    key: wordId,
    fallbackPrompt: { zhHant: `組成「${chinese}」。`, en: `Make ${chinese}.` },
    targetAudio: chineseAudio,
    scene: { target: { chinese, jyutping }, slots, illustration, hasGapGuide },
    choices: [
      ...gapIndexes.map(index => parts[index]),
      ...Array.from(distractors, char => createCharacterChoice(char)),
    ],
    answer: createSlotAnswer(slots, 'equals'),
    learningItem: gapItems[0],
    ...(!hasOneGap && { partLearningItems: gapItems }),
    successAudio: [...parts.map(({ audio }) => audio), chineseAudio],
    celebrationMs: 3400,
  };
}

function createTrainQuestions({ classLevel, stage }) {
  const { gapIndex, distractorsByWordId } = TRAIN_SETS[classLevel][stage - 1];
  return Object.entries(distractorsByWordId).map(([wordId, distractors]) =>
    createTrainQuestion({
      wordId,
      distractors,
      gapIndex,
      hasGapGuide: classLevel === 'N',
    }),
  );
}

export const COMPOSE_WORDS_GAME = defineGame({
  id: 'compose-words',
  chapter: 2,
  subject: 'chinese',
  title: { zhHant: '詞語火車', en: 'Word Train' },
  illustration: 'tile_compose_words',
  backdrop: 'backdrop_country_station',
  interaction: 'composeWords',
  createQuestions: createTrainQuestions,
});
