export const chineseGames = { emptySlot: '空格' };
