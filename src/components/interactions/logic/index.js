export const LOGIC_INTERACTIONS = {
  classifyObjects: () => require('./ClassifyObjects').ClassifyObjects,
};
