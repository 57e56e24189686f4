export const SCHOOL_WORDS_SAMPLES = {};
