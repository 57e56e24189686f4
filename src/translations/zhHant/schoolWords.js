export const schoolWords = {
  wordCount: '{{total}} / {{maximum}} 個詞語',
  list: {
    title: '學校詞語',
    field: '本週詞語',
    fieldCaption: '輸入或貼上詞語，以空格、逗號或分行隔開。',
    placeholder: '例如：蘋果、cat、ice cream',
    clear: '清除',
    tooMany:
      '現有 {{total}} 個詞語，詞語表最多可放 {{maximum}} 個。請刪去 {{excess}} 個再儲存，已輸入的文字仍然保留。',
    empty: '加入學校手冊上的詞語，便可製成字卡、練習、寫字練習和工作紙。',
    saved: '已為{{nickname}}儲存。',
    ready: '已為{{nickname}}儲存，這些詞語也會在每日計劃中出現。',
    writeFailed:
      '未能儲存詞語表。請騰出裝置空間，並在關閉程式前到家長專區再試一次。',
    practise: '立即練習',
    handwriting: '寫字練習：{{characters}}',
    seePlans: '查看訂閱計劃',
    open: {
      title: '可以開始練習',
      caption: '附有圖畫的詞語都有字卡和練習題。',
    },
    locked: {
      title: '需要訂閱',
      caption: '這些字詞會留在詞語表內，訂閱後即可練習。',
    },
    unknown: {
      title: '小恐龍的詞庫未有收錄',
      caption:
        '這些詞語會留在詞語表內，但沒有字卡和練習題。請檢查寫法，或在詞語之間加上空格。',
    },
  },
  picker: {
    title: '看圖挑選詞語',
    search: '搜尋詞語',
    noResultsTitle: '找不到這個詞語',
    noResults: '試試只輸入一部分，\n或返回詞語表直接輸入。',
    tooMany: '最多 {{maximum}} 個，請刪去 {{excess}} 個。',
    done: '完成',
  },
  child: {
    moreWords: '更多詞語',
    emptyTitle: '還未有詞語',
    emptyMessage: '請大人加入本週的學校詞語。',
  },
  worksheet: {
    title: '工作紙',
    caption: '每次一頁 A4，可列印或分享',
    revisionCaption: '把最常答錯的字詞印成 A4 工作紙',
    page: '第 {{page}} 頁',
    name: '姓名',
    date: '日期',
    busy: '正在製作…',
    failed: '未能製作工作紙，請再試一次。',
    locked: '訂閱後還可列印：{{characters}}',
    unverified: '以下的字未有經核對的筆順，不會列印：{{characters}}',
    chinese: {
      heading: '中文田字格（附筆順）',
      overflow:
        '每頁可放 {{pageLength}} 個字，共需 {{pageCount}} 頁，請選擇一頁。',
      print: '列印中文工作紙',
      title: '中文寫字練習',
      instruction: '看筆順，先描一描，再自己寫。',
    },
    english: {
      heading: '英文四線格',
      overflow:
        '每頁可放 {{pageLength}} 個詞語，共需 {{pageCount}} 頁，請選擇一頁。',
      print: '列印英文工作紙',
      title: '英文寫字練習',
      instruction: '讀一讀，先描一描，再自己寫。',
    },
  },
};
