import { getSound } from '../../src/content/phonics';
import { MINIMAL_PAIRS } from '../../src/content/phonics/minimalPairs';
import { DAY_2_ITEMS } from '../../src/content/stories/english/day2Questions';
import { ENGLISH_STORIES } from '../../src/content/stories/english/stories';
import { isCorrectResponse } from '../../src/domain/answers';
import { createRound } from '../../src/domain/rounds';
import { createSeededRandom } from '../../src/utils/random';
import {
  solveBlending,
  solveDictation,
  solvePair,
  solveSpelling,
} from '../support/englishSolving';
import { listFailingIds } from '../support/listFailingIds';

const listSection = (name, items = DAY_2_ITEMS) =>
  items
    .flatMap(item => item.getQuestions())
    .filter(({ section }) => section === name);

test.each(DAY_2_ITEMS)(
  'a round of $id has ten steps through the five activities',
  item => {
    const round = createRound(item, createSeededRandom('day 2'));

    expect(round.map(({ section }) => section).join(' ')).toBe(
      'spelling spelling jigsaw dictation dictation minimalPairs minimalPairs minimalPairs review review',
    );
  },
);

test.each([
  ['spelling', solveSpelling],
  ['dictation', solveDictation],
  ['minimalPairs', solvePair],
  ['review', solveBlending],
])(
  'every %s question is solved from what the child sees and hears',
  (section, solve) => {
    expect(
      listFailingIds(listSection(section), question =>
        isCorrectResponse(question, solve(question)),
      ),
    ).toEqual([]);
  },
);

test('both words of every minimal pair are asked', () => {
  expect(listSection('minimalPairs').map(({ answer }) => answer.value)).toEqual(
    MINIMAL_PAIRS.flatMap(({ words }) => words.map(({ id }) => id)),
  );
});

test('every minimal pair practises a sound of the inventory', () => {
  expect(
    listFailingIds(listSection('minimalPairs'), ({ learningItem }) =>
      getSound(learningItem.id),
    ),
  ).toEqual([]);
});

test('a jigsaw gives credit to no word or sound', () => {
  const itemIds = listSection('jigsaw').map(
    ({ learningItem }) => `${learningItem.type}:${learningItem.id}`,
  );

  expect(new Set(itemIds)).toEqual(new Set(['skill:story-jigsaw']));
});

test('story 3 reviews the words of stories 1 and 2', () => {
  const questions = listSection('review', [DAY_2_ITEMS[2]]);

  expect(questions.map(({ answer }) => answer.value)).toEqual(
    ENGLISH_STORIES.slice(0, 2).flatMap(story => story.targetWordIds),
  );
});
