export const LETTER_GAMES = [];
