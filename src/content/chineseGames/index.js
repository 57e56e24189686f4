export const CHINESE_GAMES = [];
