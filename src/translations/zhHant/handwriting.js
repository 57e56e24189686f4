export const handwriting = {
  pad: '寫字板：由綠色圓點開始描寫',
  strokesWritten: '共 {{total}} 筆，已寫 {{written}} 筆',
  glyphsWritten: '已寫 {{written}} / {{total}}',
  choose: '選擇要寫的字',
  chooseTitle: '想寫哪一個？',
  demonstrate: '看示範',
  restart: '再寫一次',
  setComplete: '全部寫好了！',
  empty: {
    title: '這些字暫時未能練寫',
    message: '寫字板只教已核對香港筆順的字。',
  },
};
