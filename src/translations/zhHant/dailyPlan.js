export const dailyPlan = {
  title: '今日小旅程',
  progress: '已完成 {{done}} / {{total}}',
  welcome: '今天和我一起\n玩四個遊戲吧！',
  next: '做得好！\n玩下一個好嗎？',
  goodbye: '全部完成，再見！',
  rest: '放下屏幕，看看遠處，\n讓眼睛休息一下吧。',
  home: '主頁',
};
