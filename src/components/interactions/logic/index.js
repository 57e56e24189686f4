export const LOGIC_INTERACTIONS = {
  classifyObjects: () => require('./ClassifyObjects').ClassifyObjects,
  extendPattern: () => require('./ExtendPattern').ExtendPattern,
  sequenceCommands: () => require('./SequenceCommands').SequenceCommands,
  traceMaze: () => require('./TraceMaze').TraceMaze,
};
