export const SCHOOL_WORDS_REDUCERS = {};
