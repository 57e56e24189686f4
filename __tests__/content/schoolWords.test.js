import { AUDIO_MANIFEST } from '../../src/assets/audioManifest';
import {
  findContentItem,
  findQuestion,
  getContentItems,
} from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { getWordTier } from '../../src/content/flashcards';
import { SCHOOL_WORD_ITEMS } from '../../src/content/schoolWords';
import { getPracticeQuestionId } from '../../src/content/schoolWords/practiceItems';
import { PICKER_TOPICS } from '../../src/content/schoolWords/topics';
import { WORDS } from '../../src/content/vocabulary';
import { findQuestionFaults } from '../support/findQuestionFaults';

describe.each(['chinese', 'english'])('%s school word questions', subject => {
  const questions = WORDS.map(({ id }) =>
    findQuestion(getPracticeQuestionId(id, subject)),
  );

  test('every word is the answer of its own question', () => {
    expect(questions.map(({ answer }) => answer.value)).toEqual(
      WORDS.map(({ id }) => id),
    );
  });

  test('a question has the tier of its word', () => {
    expect(
      questions.map(({ contentId }) => findContentItem(contentId).tier),
    ).toEqual(WORDS.map(({ id }) => getWordTier(id)));
  });

  test('no question has a fault', () => {
    const faults = questions.flatMap(question =>
      findQuestionFaults(question).map(fault => `${question.id}: ${fault}`),
    );

    expect(faults).toEqual([]);
  });

  test('every prompt and word has audio', () => {
    const keys = questions
      .flatMap(({ promptAudio, targetAudio }) => [promptAudio, targetAudio])
      .map(getClipKey);

    expect([...new Set(keys)].filter(key => !AUDIO_MANIFEST[key])).toEqual([]);
  });
});

test('no chapter lists a school word item', () => {
  expect(
    getContentItems().filter(item => SCHOOL_WORD_ITEMS.includes(item)),
  ).toEqual([]);
});

test('every word is under a topic of the picker', () => {
  const pickerTopics = PICKER_TOPICS.flatMap(({ wordTopics }) => wordTopics);
  const wordTopics = [...new Set(WORDS.map(({ topic }) => topic))];

  expect(wordTopics.filter(topic => !pickerTopics.includes(topic))).toEqual([]);
});
