import countBy from 'lodash/countBy';
import get from 'lodash/get';
import map from 'lodash/map';
import { AUDIO_MANIFEST } from '../../src/assets/audioManifest';
import { ILLUSTRATION_LOADERS } from '../../src/assets/illustrationManifest';
import { getClipKey } from '../../src/content/clips';
import { INTERVIEW_ITEMS } from '../../src/content/interview';
import {
  MOCK_QUESTION_COUNT,
  filterByFormat,
} from '../../src/domain/interviewSelection';
import { listArtwork } from '../../scripts/illustrations/artwork';
import { listFailingIds } from '../support/listFailingIds';

const QUESTIONS = INTERVIEW_ITEMS.flatMap(item => item.getInterviewQuestions());
const FREE_ITEMS = INTERVIEW_ITEMS.filter(({ tier }) => tier === 'free');
const SCENE_CATEGORIES = [
  'picture-description',
  'situational-judgement',
  'story-completion',
];
const CHINESE = /\p{Script=Han}/u;
const COLLOQUIAL_CHARACTERS = /[嘅咗喺唔啲佢咩嘢冇哋嚟嗰㗎]/;

const listFailingQuestionIds = (isValid, questions = QUESTIONS) =>
  listFailingIds(questions, isValid);
const listCategoryQuestions = (...categories) =>
  QUESTIONS.filter(({ category }) => categories.includes(category));

test('the twelve categories have the question counts of the curriculum', () => {
  expect(countBy(QUESTIONS, 'category')).toEqual({
    'self-introduction': 30,
    'family-school': 35,
    manners: 25,
    'read-aloud': 25,
    'number-reasoning': 35,
    'general-knowledge': 35,
    'listening-instructions': 30,
    'picture-description': 35,
    'situational-judgement': 30,
    'story-completion': 30,
    'english-conversation': 45,
    'group-problem-solving': 25,
  });
});

test('exactly one category is free', () => {
  expect(map(FREE_ITEMS, 'id')).toEqual(['interview.self-introduction']);
});

test.each(['dss', 'traditional'])(
  'the free category fills two %s mock interviews',
  format => {
    const questions = filterByFormat(
      FREE_ITEMS[0].getInterviewQuestions(),
      format,
    );

    expect(questions.length).toBeGreaterThanOrEqual(2 * MOCK_QUESTION_COUNT);
  },
);

test.each(['id', 'prompt.zhHant', 'prompt.en', 'tip.zhHant', 'tip.en'])(
  'no two questions of one spoken language share their %s',
  path => {
    const counts = countBy(
      QUESTIONS,
      question => `${question.spokenLanguage} ${get(question, path)}`,
    );

    expect(Object.keys(counts).filter(value => counts[value] > 1)).toEqual([]);
  },
);

test('every question has a known format', () => {
  expect(
    listFailingQuestionIds(({ format }) =>
      ['dss', 'traditional', 'both'].includes(format),
    ),
  ).toEqual([]);
});

test.each(['prompt', 'answerText', 'followUp', 'tip'])(
  'every %s is in both languages',
  field => {
    expect(
      listFailingQuestionIds(
        question =>
          CHINESE.test(question[field].zhHant) &&
          /[a-z]/i.test(question[field].en ?? ''),
      ),
    ).toEqual([]);
  },
);

test.each(['prompt', 'tip'])(
  'every Chinese %s is written, not colloquial',
  field => {
    const removeQuotations = text => text.replace(/「.*?」/g, '');

    expect(
      listFailingQuestionIds(
        question =>
          !COLLOQUIAL_CHARACTERS.test(removeQuotations(question[field].zhHant)),
      ),
    ).toEqual([]);
  },
);

test('every picture exists', () => {
  expect(
    listFailingQuestionIds(
      ({ illustration }) => illustration in ILLUSTRATION_LOADERS,
    ),
  ).toEqual([]);
});

test('description, situation and story questions have scenes', () => {
  const sceneIds = map(listArtwork('interview/scenes/*.svg'), 'id');

  expect(
    listFailingQuestionIds(
      ({ illustration }) => sceneIds.includes(illustration),
      listCategoryQuestions(...SCENE_CATEGORIES),
    ),
  ).toEqual([]);
});

test('every question and follow-up has its audio', () => {
  const hasAudio = ({
    promptAudio,
    targetAudio,
    followUpAudio,
    sentenceAudio,
  }) =>
    [promptAudio, targetAudio, followUpAudio, sentenceAudio]
      .filter(Boolean)
      .every(clip => getClipKey(clip) in AUDIO_MANIFEST);

  expect(listFailingQuestionIds(hasAudio)).toEqual([]);
});

test('English questions are spoken in English after a Cantonese lead-in', () => {
  const hasEnglishAudio = ({ prompt, promptAudio, targetAudio }) =>
    promptAudio.voice === 'cantonese' &&
    targetAudio.voice === 'english' &&
    targetAudio.text === prompt.en;

  expect(
    listFailingQuestionIds(
      hasEnglishAudio,
      listCategoryQuestions('english-conversation'),
    ),
  ).toEqual([]);
});

test('a reading question does not speak any clause of its sentence', () => {
  const isSentenceUnspoken = ({ sentence, promptAudio }) =>
    sentence
      .match(/\p{Script=Han}+/gu)
      .every(clause => !promptAudio.text.includes(clause));

  expect(
    listFailingQuestionIds(
      isSentenceUnspoken,
      listCategoryQuestions('read-aloud'),
    ),
  ).toEqual([]);
});
