export const report = {
  stars: '星星',
  meanScore: '平均分',
  showMore: '顯示更多（{{hiddenCount}}）',
  firstDay: {
    title: '玩過第一個遊戲，就有成績表',
    message:
      '{{nickname}}開始玩之後，這裏會顯示每日得分、需要温習的內容和在家練習的建議。',
    action: '去玩遊戲',
  },
  chart: {
    title: '每日得分',
    caption: '最近 {{dayCount}} 天',
    today: '今天',
    dateFormat: 'M月D日',
    day: '{{date}}：{{score}} 分',
    dayWithoutPlay: '{{date}}：沒有得分',
    legend: '得分是首次答對的百分比。圓點表示當天休息。',
    empty: '這兩星期未有得分。完成一個遊戲，就會記錄今天的得分。',
  },
  progress: {
    title: '學習進度',
    summary: '已完成 {{completedCount}} / {{itemCount}}',
  },
  revision: {
    title: '需要温習',
    caption: '按一下聽讀音',
    char: '中文字',
    sound: '英文發音',
    word: '詞語',
    skill: '能力',
    nothing: '沒有需要温習的內容',
    noMisses: '{{nickname}}答錯的內容會在這裏出現。',
    allMastered: '已掌握 {{masteredCount}} 項，温習練習會重温這些內容。',
    generate: '產生温習練習',
    locked: '這些題目來自需要訂閱的遊戲。在家長專區訂閱後即可温習。',
  },
  confusions: {
    title: '容易混淆',
    caption: '在家可以這樣試試',
    summary:
      '{{askedCount}} 次中有 {{chosenCount}} 次把「{{expected}}」選成「{{chosen}}」',
    tips: {
      char: '把「{{expected}}」和「{{chosen}}」並排寫出來，一起讀一讀，再請孩子説説有甚麼不同。',
      sound:
        '慢慢讀出「{{expected}}」和「{{chosen}}」，讓孩子看清楚你的口形，然後交換角色。',
      word: '一起畫出「{{expected}}」和「{{chosen}}」並寫上名稱，輪流一人説、一人找。',
    },
  },
  ladders: {
    title: '練習室',
    climbing: '第 {{level}} 級（共 {{levelCount}} 級）',
    completed: '已完成所有級別',
    notStarted: '未開始',
    firstTry: '首次答對',
    explanation: '靠猜也可以升級，所以首次答對率比級別更能反映孩子的程度。',
  },
  certificate: {
    title: '證書',
    open: '列印證書',
    share: '列印或分享',
    busy: '正在製作 PDF…',
    failed: '未能製作證書。請檢查裝置是否有足夠的儲存空間。',
    note: '在這部裝置製作 A4 PDF，不用上網。',
    remaining:
      '已完成 {{completedCount}} / {{itemCount}} 關。全部完成後可獲得結業證書。',
    emptyTitle: '暫時未有證書',
    emptyMessage:
      '{{nickname}}在「{{chapter}}」完成一個遊戲後，就可以列印證書。',
    dateFormat: 'YYYY年M月D日',
    awardedTo: '頒發給',
    started: {
      heading: '學習進步獎狀',
      reason: '在 {{className}} 課程中努力學習，特此嘉許',
    },
    completed: {
      heading: '結業證書',
      reason: '已完成 {{className}} 課程，特此嘉許',
    },
    stars: '共獲得 {{stars}} 顆星星',
  },
};
