export const TYPHOON_DAY = {
  id: 'typhoon',
  title: { zhHant: '打風 的 一天', en: 'Typhoon Day' },
  coverPageNumber: 5,
  pages: [
    {
      illustration: 'story_typhoon_1',
      text: '打風 了！ 外面 掛 八號 風球， 美美 要 留 在 家 裏。',
      retelling: '打風喇！天文台掛咗八號風球，美美唔可以去公園，要留喺屋企。',
      en: 'A typhoon is coming! Signal No. 8 is up, and Mei Mei must stay at home.',
    },
    {
      illustration: 'story_typhoon_2',
      text: '爸爸 關好 窗， 媽媽 收 衣服， 美美 搬 花盆。',
      retelling: '爸爸閂好啲窗，媽咪收好啲衫，美美就幫手搬開盆花。',
      en: 'Daddy shuts the windows, Mummy brings in the washing and Mei Mei moves the plant.',
    },
    {
      illustration: 'story_typhoon_3',
      text: '風 呼呼 叫， 雨 沙沙 響。 哎呀， 小貓 不見 了！',
      retelling:
        '出面好大風，又好大雨。哎呀，隻貓仔去咗邊呀？你見唔見到佢條尾呀？',
      en: 'The wind howls and the rain rattles. Oh no, the kitten has gone!',
    },
    {
      illustration: 'story_typhoon_4',
      text: '美美 拿着 電筒 找。 原來 牠 躲 在 桌子 下面。',
      retelling: '美美攞住電筒周圍搵。原來貓仔好驚，匿咗喺枱底呀。',
      retellingReadings: { 匿: 'nei1' },
      en: 'Mei Mei searches with a torch. There it is, hiding under the table.',
    },
    {
      illustration: 'story_typhoon_5',
      text: '「別 怕， 我們 陪 你。」 桌子 變成 了 小 帳篷！',
      retelling:
        '美美話：「唔使驚，我哋陪你。」大家搵張被冚住張枱，變咗個帳幕仔！',
      en: '“Don’t be scared. We will stay with you.” The table becomes a little tent!',
    },
    {
      illustration: 'story_typhoon_6',
      text: '風 停 了， 彩虹 出來 了。 小貓 還 不肯 出來 呢！',
      retelling: '風停咗喇，仲有彩虹添！不過貓仔太鍾意個帳幕，唔肯出嚟呀！',
      en: 'The wind stops and a rainbow comes out. But the kitten still will not come out!',
    },
  ],
};
