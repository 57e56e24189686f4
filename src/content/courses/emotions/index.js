export const EMOTIONS_GAMES = [];
