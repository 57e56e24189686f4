export const englishStories = {
  day1: '第一天',
  day2: '第二天',
  tapHint: '點按任何一個字，聽聽怎樣讀',
  silent: '不發音',
  openLesson: '去上拼音課',
  lesson: {
    slide: '拉動小恐龍，把音連起來',
    parentTip: '給家長的提示',
    finished: '第一天完成了！',
  },
};
