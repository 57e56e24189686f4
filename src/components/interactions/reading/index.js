export const READING_INTERACTIONS = {
  connectPairs: () => require('./ConnectPairs').ConnectPairs,
  findNamedObjects: () => require('./FindNamedObjects').FindNamedObjects,
  orderItems: () => require('./OrderItems').OrderItems,
  tapSyllables: () => require('./TapSyllables').TapSyllables,
};
