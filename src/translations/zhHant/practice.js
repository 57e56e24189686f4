export const practice = {
  title: '練習室',
  subtitle: '選一條梯子往上爬',
  level: '第 {{level}} 級',
  position: '第 {{level}} 級，共 {{total}} 級',
  complete: '爬到最高了！',
  hearLevel: '聽第 {{level}} 級的名稱',
  listenToChoice: '聽下面的卡',
  state: {
    passed: '已過關',
    current: '答對 {{passedCount}} 題，共 {{total}} 題',
    unreached: '還未到這一級',
    subscription: '請大人幫忙',
  },
};
