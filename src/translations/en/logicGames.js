export const logicGames = {};
