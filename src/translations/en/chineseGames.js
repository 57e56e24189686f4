export const chineseGames = { emptySlot: 'Empty space' };
