export const emotionsGames = {};
