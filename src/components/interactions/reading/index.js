export const READING_INTERACTIONS = {};
