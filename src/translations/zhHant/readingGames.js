export const readingGames = {
  drum: '大鼓',
  resetBeats: '重新打鼓',
  slot: '第 {{number}} 格',
};
