export const timeAndMoneyGames = {};
