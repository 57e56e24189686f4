import sortBy from 'lodash/sortBy';
import { getClassQuestions } from '../../../../__tests__/support/getClassQuestions';
import { isCorrectResponse } from '../../../domain/answers';
import { ORDER_STORY_PANELS_GAME as GAME } from './orderStoryPanels';

const QUESTIONS = getClassQuestions(GAME, 'N', 'K1', 'K2', 'K3');

/** Orders the cards of the question's story by the numbers of their drawings. */
function solveQuestion({ id, choices }) {
  const storyId = id.split('/')[1];
  const panels = choices.filter(({ illustration }) =>
    illustration.startsWith(`panel_${storyId}_`),
  );
  return sortBy(panels, 'illustration').map(panel => panel.id);
}

test('the panels of the story, in the order of their drawings, are accepted', () => {
  expect(
    QUESTIONS.filter(
      question => !isCorrectResponse(question, solveQuestion(question)),
    ),
  ).toEqual([]);
});

test('the story told backwards is refused', () => {
  expect(
    QUESTIONS.filter(question =>
      isCorrectResponse(question, solveQuestion(question).reverse()),
    ),
  ).toEqual([]);
});

test.each([
  ['N', 2],
  ['K1', 3],
  ['K2', 4],
  ['K3', 5],
])('%s orders %i panels', (classLevel, panelCount) => {
  getClassQuestions(GAME, classLevel).forEach(({ answer }) =>
    expect(answer.value).toHaveLength(panelCount),
  );
});

test('only the last stage of K3 has a panel from another story', () => {
  const contentIds = QUESTIONS.filter(
    question => question.choices.length > solveQuestion(question).length,
  ).map(({ contentId }) => contentId);

  expect(contentIds).toEqual(Array(10).fill('order-story-panels.K3.3'));
});

test('no panel gives away its position with an order word', () => {
  const sentences = QUESTIONS.flatMap(({ choices }) =>
    choices.map(({ audio }) => audio.text),
  );

  expect(sentences.filter(text => /首先|然後|跟住|最後/.test(text))).toEqual(
    [],
  );
});
