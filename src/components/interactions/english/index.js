export const ENGLISH_INTERACTIONS = {};
