export const timeAndMoneyGames = {
  pullLever: '拉手掣',
  clock: '時鐘的指針',
  wheel: '時間摩天輪',
};
