export const SCHOOL_WORDS_ROUTES = [];
