export const actionToys = {
  chooseAnother: '選另一款',
  memory: {
    instruction: '找出一對對的卡！',
    finish: '全部配對成功！',
    card: '第 {{number}} 張卡',
    pairCount: '{{pairCount}} 對',
    fewerCards: '少一些卡',
    moreCards: '多一些卡',
  },
  bubbles: { instruction: '把泡泡點破吧！', finish: '泡泡全部破了！' },
  racing: {
    instruction: '開車收集水果！',
    finish: '到達終點了！',
    road: '三線行車的馬路',
    fruitCount: '水果：{{fruitCount}}',
  },
};
