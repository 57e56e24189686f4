export const MATHS_INTERACTIONS = {
  countObjects: () => require('./CountObjects').CountObjects,
};
