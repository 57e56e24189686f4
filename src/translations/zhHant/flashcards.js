export const flashcards = {
  cardCount: '{{total}} 張',
  progress: '第 {{step}} 張，共 {{total}} 張',
  flip: '翻轉字卡',
  sounds: '查看 {{word}} 的拼音',
  locked: '請大人幫忙解鎖',
  moreCards: '更多字卡',
  finish: '完成',
  finished: '字卡看完了！',
};
