export const readingGames = {
  attic: '黑暗的閣樓。移動電筒，再按找到的東西。',
  drum: '大鼓',
  resetBeats: '重新打鼓',
  slot: '第 {{number}} 格',
};
