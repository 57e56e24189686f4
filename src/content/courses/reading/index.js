export const READING_GAMES = [];
