export const chineseStories = {
  retell: '聽小恐龍用口語講這一頁',
  finish: '完成故事',
  finished: '故事講完了！',
};
