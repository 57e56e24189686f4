import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import { ILLUSTRATION_LOADERS } from '../../src/assets/illustrationManifest';
import { INTERACTION_LOADERS } from '../../src/components/interactions';
import { CLASS_LEVELS } from '../../src/config/constants';
import {
  findContentItem,
  findQuestion,
  getContentItems,
  getQuestions,
} from '../../src/content/catalog';
import { CHAPTER_2_SECTIONS } from '../../src/content/chapter2Sections';
import { COURSE_GAMES } from '../../src/content/courses';
import { getGameItems } from '../../src/content/defineGame';
import { WORDS } from '../../src/content/vocabulary';
import { APP_ROUTES } from '../../src/navigation/routes';
import { findQuestionFaults } from '../support/findQuestionFaults';

const ILLUSTRATION_FIELD = /^(illustrations?|backdrop|\w+Illustrations?)$/;
const ITEMS = getContentItems();
const QUESTIONS = ITEMS.flatMap(({ id }) => getQuestions(id));

function findRepeats(values) {
  const counts = countBy(values);
  return Object.keys(counts).filter(value => counts[value] > 1);
}

function collectIllustrationIds(value, fieldName = '') {
  if (typeof value === 'string') {
    return ILLUSTRATION_FIELD.test(fieldName) ? [value] : [];
  }
  if (Array.isArray(value)) {
    return value.flatMap(element => collectIllustrationIds(element, fieldName));
  }
  return Object.entries(value ?? {}).flatMap(([name, child]) =>
    collectIllustrationIds(child, name),
  );
}

/** Two questions are the same if they ask the same thing of the same scene. */
function describeTask(question) {
  const choiceIds =
    question.answer.rule === 'equals'
      ? []
      : question.choices.map(({ id }) => id).sort();
  return JSON.stringify([
    pick(question, 'promptAudio', 'targetAudio', 'scene', 'answer'),
    choiceIds,
  ]);
}

test('content, question and word ids are unique', () => {
  [ITEMS, QUESTIONS, WORDS].forEach(records => {
    expect(findRepeats(records.map(({ id }) => id))).toEqual([]);
  });
});

test('every item is found by its id', () => {
  expect(ITEMS.filter(item => findContentItem(item.id) !== item)).toEqual([]);
});

test('every item opens a registered route', () => {
  const routeNames = APP_ROUTES.map(({ name }) => name);

  expect(
    ITEMS.filter(({ routeName }) => !routeNames.includes(routeName)),
  ).toEqual([]);
});

test('every picture that content names exists', () => {
  const ids = collectIllustrationIds([
    COURSE_GAMES,
    CHAPTER_2_SECTIONS,
    ITEMS,
    QUESTIONS,
    WORDS,
  ]);

  expect([...new Set(ids)].filter(id => !ILLUSTRATION_LOADERS[id])).toEqual([]);
});

test('every question has an interaction and a backdrop', () => {
  const unplayable = QUESTIONS.filter(
    ({ interaction, backdrop }) =>
      !INTERACTION_LOADERS[interaction] || !backdrop,
  );

  expect(unplayable.map(({ id }) => id)).toEqual([]);
});

test('no question has a fault', () => {
  const faults = QUESTIONS.flatMap(question =>
    findQuestionFaults(question).map(fault => `${question.id}: ${fault}`),
  );

  expect(faults).toEqual([]);
});

test('a distractor that equals the answer is a fault', () => {
  const question = findQuestion('identify-hidden-picture.N.1/cat');
  const choices = [
    ...question.choices,
    { ...question.choices[0], id: 'kitten' },
  ];

  expect(findQuestionFaults({ ...question, choices })).toEqual([
    'two cards look the same',
  ]);
});

test('a skill has one name wherever it is used', () => {
  const skills = QUESTIONS.map(({ learningItem }) => learningItem).filter(
    ({ type }) => type === 'skill',
  );
  const ambiguousIds = Object.entries(groupBy(skills, 'id'))
    .filter(([, uses]) => new Set(uses.map(({ name }) => name.en)).size > 1)
    .map(([id]) => id);

  expect(ambiguousIds).toEqual([]);
});

test('Chapter 1 has 21 games and Chapter 2 has 16', () => {
  expect(COURSE_GAMES).toHaveLength(21);
  expect(CHAPTER_2_SECTIONS.map(({ games }) => games.length)).toEqual([
    6, 4, 6,
  ]);
});

describe.each(COURSE_GAMES)('$id', game => {
  const getTasks = classLevel =>
    new Set(
      getGameItems(game, classLevel).flatMap(item =>
        item.getQuestions().map(describeTask),
      ),
    );

  test('each class has at least 24 distinct questions', () => {
    expect(
      CLASS_LEVELS.filter(classLevel => getTasks(classLevel).size < 24),
    ).toEqual([]);
  });

  test('no class shares most of its questions with the one before', () => {
    CLASS_LEVELS.slice(1).forEach((classLevel, index) => {
      const earlierTasks = getTasks(CLASS_LEVELS[index]);
      const tasks = [...getTasks(classLevel)];
      expect(tasks.filter(task => earlierTasks.has(task)).length).toBeLessThan(
        tasks.length / 4,
      );
    });
  });

  test('each stage has more questions than a round, so that replays vary', () => {
    const shortStages = game.items.filter(
      item => item.getQuestions().length <= item.roundLength,
    );

    expect(shortStages.map(({ id }) => id)).toEqual([]);
  });

  test('the Nursery course and each first stage are free', () => {
    const freeIds = game.items
      .filter(({ tier }) => tier === 'free')
      .map(({ id }) => id);

    expect(freeIds).toEqual(
      ['N.1', 'N.2', 'N.3', 'K1.1', 'K2.1', 'K3.1'].map(
        suffix => `${game.id}.${suffix}`,
      ),
    );
  });
});
