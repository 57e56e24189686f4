import { COUNT_OBJECTS_GAME } from './countObjects';

const QUESTIONS = COUNT_OBJECTS_GAME.items.flatMap(item => item.getQuestions());
const countAvailable = ({ scene }) =>
  scene.steamerCount +
  scene.pieceWordIds.filter(id => id === scene.targetWordId).length;

test('a counting answer equals what the trolley shows', () => {
  const questions = QUESTIONS.filter(({ scene }) => scene.mode !== 'serve');

  expect(questions.map(({ answer }) => answer.value)).toEqual(
    questions.map(countAvailable),
  );
});

test('an order names its answer, and needs some but not all of the loose pieces', () => {
  QUESTIONS.filter(({ scene }) => scene.mode === 'serve').forEach(question => {
    const { answer, prompt, scene } = question;
    expect(prompt.en).toContain(`Serve ${answer.value} `);
    expect(answer.value).toBeGreaterThan(scene.steamerCount);
    expect(answer.value).toBeLessThan(countAvailable(question));
  });
});

test('every piece fits on the tray and can be counted aloud', () => {
  QUESTIONS.forEach(question => {
    const { pieceWordIds, steamerCount } = question.scene;
    expect(pieceWordIds.length + Math.sign(steamerCount)).toBeLessThanOrEqual(
      12,
    );
    expect(countAvailable(question)).toBeLessThanOrEqual(20);
  });
});
