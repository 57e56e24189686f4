export const GENERAL_KNOWLEDGE_INTERACTIONS = {
  identifyHiddenPicture: () =>
    require('./IdentifyHiddenPicture').IdentifyHiddenPicture,
  locateHazards: () => require('./LocateHazards').LocateHazards,
  matchRemedies: () => require('./LocateHazards/MatchRemedies').MatchRemedies,
  selectWeatherItems: () => require('./SelectWeatherItems').SelectWeatherItems,
};
