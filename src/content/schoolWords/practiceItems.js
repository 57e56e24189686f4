import uniqBy from 'lodash/uniqBy';
import { shuffleItems } from '../../utils/random';
import { createCantoneseClip } from '../clips';
import { defineQuestionSet } from '../defineQuestionSet';
import { getWordTier } from '../flashcards';
import { createWordItem } from '../questionParts';
import { WORDS } from '../vocabulary';

export const PRACTICE_ROUND_LENGTH = 8;

/**
 * Each key is both a subject and the field of a word that holds its spelling.
 * A word of up to `shortLength` characters fits the narrow cards under a picture.
 */
export const PRACTICE_SUBJECTS = {
  chinese: {
    title: { zhHant: '中文練習', en: 'Chinese quiz' },
    titleAudio: createCantoneseClip('中文練習'),
    illustration: 'tile_recognise_characters',
    prompt: {
      zhHant: '聽一聽，找出這個詞語。',
      en: 'Listen and find the word.',
    },
    promptAudio: createCantoneseClip('聽吓，搵出呢個詞語。'),
    shortLength: 3,
    createFace: ({ chinese, jyutping, chineseAudio }) => ({
      chinese,
      jyutping,
      audio: chineseAudio,
    }),
  },
  english: {
    title: { zhHant: '英文練習', en: 'English quiz' },
    titleAudio: createCantoneseClip('英文練習'),
    illustration: 'tile_trace_letters',
    prompt: {
      zhHant: '聽一聽，找出這個英文字。',
      en: 'Listen and find the English word.',
    },
    promptAudio: createCantoneseClip('聽吓，搵出呢個英文字。'),
    shortLength: 8,
    createFace: ({ english, englishAudio }) => ({
      english,
      audio: englishAudio,
    }),
  },
};

function createQuestion(word, subject, random) {
  const { prompt, promptAudio, shortLength, createFace } =
    PRACTICE_SUBJECTS[subject];
  const text = word[subject];
  const isShort = candidate => candidate[subject].length <= shortLength;
  const hasPicture = isShort(word);
  const candidates = WORDS.filter(
    candidate =>
      candidate.topic === word.topic &&
      candidate.chinese !== word.chinese &&
      (isShort(candidate) || !hasPicture),
  );
  const choiceWords = uniqBy(
    [word, ...shuffleItems(candidates, random)],
    subject,
  ).slice(0, hasPicture ? 3 : 4);
  return {
    key: word.id,
    prompt,
    fallbackPrompt: { zhHant: `找出「${text}」。`, en: `Find “${text}”.` },
    promptAudio,
    targetAudio: createFace(word).audio,
    ...(hasPicture && {
      scene: { stimulus: { illustration: word.illustration } },
    }),
    choices: choiceWords.map(choiceWord => ({
      id: choiceWord.id,
      label: { zhHant: choiceWord[subject], en: choiceWord[subject] },
      ...createFace(choiceWord),
    })),
    answer: { rule: 'equals', value: word.id },
    learningItem: createWordItem(word.id),
  };
}

function getItemId(subject, tier) {
  return `school-words.${subject}.${tier}`;
}

/** One question per subject for every vocabulary word, in an item of the word's own tier. */
export const SCHOOL_WORD_ITEMS = Object.keys(PRACTICE_SUBJECTS).flatMap(
  subject =>
    ['free', 'premium'].map(tier =>
      defineQuestionSet({
        id: getItemId(subject, tier),
        kind: 'practice',
        level: 'all',
        subject,
        tier,
        title: PRACTICE_SUBJECTS[subject].title,
        roundLength: PRACTICE_ROUND_LENGTH,
        questionDefaults: {
          backdrop: 'backdrop_meadow',
          interaction: 'chooseCard',
        },
        createQuestions: random =>
          WORDS.filter(({ id }) => getWordTier(id) === tier).map(word =>
            createQuestion(word, subject, random),
          ),
      }),
    ),
);

/** Returns the id of the item that holds the question on `wordId` in `subject`. */
export function getPracticeItemId(wordId, subject) {
  return getItemId(subject, getWordTier(wordId));
}

export function getPracticeQuestionId(wordId, subject) {
  return `${getPracticeItemId(wordId, subject)}/${wordId}`;
}
