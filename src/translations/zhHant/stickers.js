export const stickers = {
  title: '貼紙簿',
  collected: '{{earned}} / {{total}} 張',
  earned: '新貼紙：{{name}}',
  placed: '{{name}}，已貼在圖畫上',
  unearned: '還未得到的貼紙',
  emptyTitle: '還未有貼紙',
  howToEarn: '每玩完一關，\n就有一張貼紙！',
};
