export const WHERE_IS_DING_DING_GOING = {
  id: 'ding-ding',
  title: { zhHant: '叮叮 去 哪裏', en: 'Where Is Ding Ding Going?' },
  coverPageNumber: 1,
  pages: [
    {
      illustration: 'story_ding_ding_1',
      text: '叮叮 是 一 輛 小 電車。 咦， 誰 留下 了 小熊？',
      retelling:
        '叮叮係一架小電車。咦，邊個漏低咗隻熊仔呀？叮叮要幫佢搵返主人。',
      retellingReadings: { 搵返: 'wan2 faan1' },
      en: 'Ding Ding is a little tram. Oh, who has left a teddy behind?',
    },
    {
      illustration: 'story_ding_ding_2',
      text: '叮叮 去 哪裏？ 去 街市。 阿姨 説： 「不是 我 的。」',
      retelling: '叮叮去邊度呀？去街市。賣生果嘅姨姨話：「隻熊仔唔係我㗎。」',
      en: 'Where is Ding Ding going? To the market. “It is not mine,” says the fruit seller.',
    },
    {
      illustration: 'story_ding_ding_3',
      text: '叮叮 去 哪裏？ 去 跑馬地。 小馬 説： 「不是 我 的。」',
      retelling: '叮叮去邊度呀？去跑馬地。馬仔擰擰頭話：「隻熊仔唔係我㗎。」',
      en: 'Where is Ding Ding going? To Happy Valley. “It is not mine,” says the pony.',
    },
    {
      illustration: 'story_ding_ding_4',
      text: '叮叮 去 哪裏？ 去 中環。 叔叔 説： 「不是 我 的。」',
      retelling: '叮叮去邊度呀？去中環。趕住返工嘅叔叔話：「隻熊仔唔係我㗎。」',
      en: 'Where is Ding Ding going? To Central. “It is not mine,” says the busy man.',
    },
    {
      illustration: 'story_ding_ding_5',
      text: '天 快 黑 了。 海邊 的 車站， 有 一個 妹妹 在 哭。',
      retelling: '就快天黑喇。叮叮去到海邊最後一個站，見到有個妹妹喺度喊。',
      en: 'It is nearly dark. At the stop by the sea, a little girl is crying.',
    },
    {
      illustration: 'story_ding_ding_6',
      text: '「是 我 的 小熊！」 叮叮 去 哪裏？ 送 她們 回家！',
      retelling:
        '妹妹大叫：「係我隻熊仔呀！多謝你！」叮叮而家去邊度呀？送佢哋返屋企囉！',
      en: '“It is my teddy!” Where is Ding Ding going? To take them home!',
    },
  ],
};
