import { createBlendingQuestion } from '../../englishGames/blendingQuestions';
import { createSpellingQuestion } from '../../englishGames/spellingQuestions';
import { MINIMAL_PAIRS } from '../../phonics/minimalPairs';
import { createWordItem } from '../../questionParts';
import { getWord } from '../../vocabulary';
import {
  createDictationQuestion,
  createJigsawQuestion,
  createPairQuestions,
} from './day2Activities';
import { ENGLISH_STORIES } from './stories';
import { createDay2Item } from './storyItems';

const ROUND_SECTIONS = [
  { section: 'spelling', count: 2 },
  { section: 'jigsaw', count: 1 },
  { section: 'dictation', count: 2 },
  { section: 'minimalPairs', count: 3 },
  { section: 'review', count: 2 },
];
const REVIEW_CHOICE_COUNT = 3;

/** Story 1 has no earlier story, so it reviews its own words. */
function createReviewQuestions(story, random) {
  const earlierStories = ENGLISH_STORIES.slice(
    0,
    Math.max(1, story.number - 1),
  );
  const candidateIds = earlierStories.flatMap(
    ({ targetWordIds }) => targetWordIds,
  );
  return earlierStories.flatMap(({ targetWordIds, focusSound }) =>
    targetWordIds.map(wordId => {
      const sounds = getWord(wordId).graphemes.map(({ sound }) => sound);
      return {
        ...createBlendingQuestion({
          wordId,
          sound: sounds.includes(focusSound) ? focusSound : sounds[0],
          mode: 'blend',
          candidateIds,
          choiceCount: REVIEW_CHOICE_COUNT,
          random,
        }),
        learningItem: createWordItem(wordId),
      };
    }),
  );
}

function createDay2Questions(story, random) {
  const questionsBySection = {
    spelling: story.targetWordIds.map(wordId =>
      createSpellingQuestion({
        wordId,
        gap: 'all',
        distractorCount: Math.ceil(story.number / 2),
        random,
      }),
    ),
    jigsaw: story.pages.map(createJigsawQuestion),
    dictation: story.targetWordIds.map(createDictationQuestion),
    minimalPairs: MINIMAL_PAIRS.filter(
      ({ storyNumber }) => storyNumber === story.number,
    ).flatMap(createPairQuestions),
    review: createReviewQuestions(story, random),
  };
  return Object.entries(questionsBySection).flatMap(([section, questions]) =>
    questions.map(question => ({ ...question, section })),
  );
}

export const DAY_2_ITEMS = ENGLISH_STORIES.map(story => ({
  ...createDay2Item(story, createDay2Questions),
  roundSections: ROUND_SECTIONS,
}));
