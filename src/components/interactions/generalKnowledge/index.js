export const GENERAL_KNOWLEDGE_INTERACTIONS = {
  identifyHiddenPicture: () =>
    require('./IdentifyHiddenPicture').IdentifyHiddenPicture,
};
