export const EMOTIONS_INTERACTIONS = {};
