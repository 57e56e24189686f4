export const ENGLISH_GAMES = [];
