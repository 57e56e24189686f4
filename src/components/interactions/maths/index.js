export const MATHS_INTERACTIONS = {
  balanceScale: () => require('./BalanceScale').BalanceScale,
  compareWeights: () => require('./BalanceScale/CompareWeights').CompareWeights,
  composeShapes: () => require('./ComposeShapes').ComposeShapes,
  countObjects: () => require('./CountObjects').CountObjects,
  distributeItems: () => require('./DistributeItems').DistributeItems,
};
