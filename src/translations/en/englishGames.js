export const englishGames = {};
