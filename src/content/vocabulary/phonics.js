export const PHONICS_WORDS = [];
