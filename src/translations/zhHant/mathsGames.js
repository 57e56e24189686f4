export const mathsGames = {};
