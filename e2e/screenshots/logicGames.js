const {
  createHintAction,
  createPressAction,
  createSuccessAction,
  defineQuestionScreenshot,
} = require('../support/gameScreenshots');
const {
  driveToStop,
  extendPattern,
  sequenceCommands,
  traceMaze,
} = require('../support/logicGames');

const collectFirstPassenger = (page, { scene, answer }) =>
  driveToStop(page, scene, answer.value[0]);

// prettier-ignore
module.exports = [
  ['pattern-N', 'extend-pattern.N.2'],
  ['pattern-K1-success', 'extend-pattern.K1.2', createSuccessAction(extendPattern)],
  ['pattern-K2-hint', 'extend-pattern.K2.3', createHintAction(extendPattern)],
  ['pattern-K3', 'extend-pattern.K3.2'],
  ['maze-N', 'trace-maze.N.3'],
  ['maze-K1-success', 'trace-maze.K1.2', createSuccessAction(traceMaze)],
  ['maze-K2', 'trace-maze.K2.3'],
  ['maze-K2-pressed', 'trace-maze.K2.3', createPressAction('road-map')],
  ['maze-K3', 'trace-maze.K3.3', collectFirstPassenger],
  ['robot-N', 'sequence-commands.N.1'],
  ['robot-K2-success', 'sequence-commands.K2.3', createSuccessAction(sequenceCommands)],
  ['robot-K3', 'sequence-commands.K3.3'],
  ['robot-K3-hint', 'sequence-commands.K3.1', createHintAction(sequenceCommands)],
].map(([name, contentId, act]) => defineQuestionScreenshot(`logic-${name}`, contentId, act));
