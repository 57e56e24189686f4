export const englishGames = {
  wordDetails: '查看音標和拼讀',
  slide: '滑過字母，聽聽發音',
  switchCase: '大楷字母',
  deleteLetter: '刪除一個字母',
};
