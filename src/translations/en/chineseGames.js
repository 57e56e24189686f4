export const chineseGames = {};
