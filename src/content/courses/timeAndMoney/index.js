export const TIME_AND_MONEY_GAMES = [];
