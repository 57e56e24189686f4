export const readingGames = {};
