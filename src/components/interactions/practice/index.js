export const PRACTICE_INTERACTIONS = {};
