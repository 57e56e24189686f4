export const EMOTIONS_INTERACTIONS = {
  buildFace: () => require('./BuildFace').BuildFace,
  chooseSocialResponse: () =>
    require('./ChooseSocialResponse').ChooseSocialResponse,
};
