export const PRACTICE_SAMPLES = {};
