import pick from 'lodash/pick';
import range from 'lodash/range';
import { layOutQuestion } from '../../../src/components/interactions/practice/ChooseDrawing/layout';
import { STAGE_HEIGHT } from '../../../src/config/constants';
import {
  PRACTICE_ITEMS,
  PRACTICE_SUBJECTS,
} from '../../../src/content/practice';
import { WORDS } from '../../../src/content/vocabulary';
import { findQuestionFaults } from '../../support/findQuestionFaults';
import { listLeaves } from '../../support/practiceSolving';

const QUESTIONS = PRACTICE_ITEMS.flatMap(item => item.getQuestions());
const DRAWN_QUESTIONS = QUESTIONS.filter(
  ({ interaction }) => interaction === 'chooseDrawing',
);
const getIds = records => records.map(({ id }) => id);

test('there are six ladders of twelve levels', () => {
  expect(getIds(PRACTICE_SUBJECTS)).toEqual([
    'chinese',
    'english',
    'mathematics',
    'logic',
    'general-knowledge',
    'time-money',
  ]);
  PRACTICE_SUBJECTS.forEach(({ items }) =>
    expect(items.map(({ ladderLevel }) => ladderLevel)).toEqual(range(1, 13)),
  );
});

test('only level 1 is free', () => {
  expect(
    PRACTICE_ITEMS.filter(({ tier }) => tier === 'free').map(
      ({ ladderLevel }) => ladderLevel,
    ),
  ).toEqual(Array(6).fill(1));
});

test('each level has at least 20 distinct questions', () => {
  const describeTask = question =>
    JSON.stringify([
      pick(question, 'promptAudio', 'targetAudio', 'scene', 'answer'),
      question.scene?.stimulus
        ? []
        : question.choices.map(({ id, drawing }) => [id, drawing]).sort(),
    ]);

  expect(
    getIds(
      PRACTICE_ITEMS.filter(
        item => new Set(item.getQuestions().map(describeTask)).size < 20,
      ),
    ),
  ).toEqual([]);
});

test('no question has a fault', () => {
  expect(
    QUESTIONS.flatMap(question =>
      findQuestionFaults(question).map(fault => `${question.id}: ${fault}`),
    ),
  ).toEqual([]);
});

test('every card is at least 64 units wide and tall, and on the stage', () => {
  const isFaulty = ({ y, width, height }) =>
    Math.min(width, height) < 64 || y + height > STAGE_HEIGHT;

  expect(
    getIds(
      DRAWN_QUESTIONS.filter(question =>
        layOutQuestion(question).cardFrames.some(isFaulty),
      ),
    ),
  ).toEqual([]);
});

test('cards chosen by ear show no Jyutping', () => {
  const heardCards = DRAWN_QUESTIONS.filter(
    ({ subject, fallbackPrompt }) => subject === 'chinese' && fallbackPrompt,
  ).flatMap(({ choices }) => choices);

  expect(heardCards.length).toBeGreaterThan(0);
  expect(heardCards.filter(({ drawing }) => drawing.jyutping)).toEqual([]);
});

test('a vocabulary word has the same reading on a ladder as in the vocabulary', () => {
  const readings = new Map(
    WORDS.map(({ chinese, jyutping }) => [chinese, jyutping]),
  );
  const texts = DRAWN_QUESTIONS.flatMap(({ scene, choices }) => [
    scene.stimulus,
    ...choices.map(({ drawing }) => drawing),
  ])
    .filter(Boolean)
    .flatMap(listLeaves)
    .filter(({ chinese, jyutping }) => jyutping && readings.has(chinese));

  expect(
    texts.filter(({ chinese, jyutping }) => readings.get(chinese) !== jyutping),
  ).toEqual([]);
});
