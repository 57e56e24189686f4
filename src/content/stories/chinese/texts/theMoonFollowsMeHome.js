export const THE_MOON_FOLLOWS_ME_HOME = {
  id: 'moon',
  title: { zhHant: '月亮 跟 我 回家', en: 'The Moon Follows Me Home' },
  coverPageNumber: 2,
  pages: [
    {
      illustration: 'story_moon_1',
      text: '中秋節 晚上， 我 提着 燈籠， 對 月亮 説 再見。',
      retelling: '中秋節夜晚，我玩完燈籠，要返屋企喇。我同月光講：「再見！」',
      en: 'On Mid-Autumn night I carry my lantern and say goodbye to the moon.',
    },
    {
      illustration: 'story_moon_2',
      text: '我 坐 渡輪。 月亮 跟着 我， 在 海 裏 游泳。',
      retelling: '我同媽咪搭渡海小輪。咦，月光跟住我，仲喺海度游水添！',
      en: 'I take the ferry. The moon follows me, swimming in the sea.',
    },
    {
      illustration: 'story_moon_3',
      text: '我 坐 巴士。 月亮 跟着 我， 在 高樓 中間 跑。',
      retelling: '我哋再搭巴士。月光又跟住我，喺啲大廈中間跑嚟跑去。',
      en: 'I take the bus. The moon follows me, running between the tall buildings.',
    },
    {
      illustration: 'story_moon_4',
      text: '咦， 月亮 不見 了！ 它 是不是 迷路 了？',
      retelling: '落咗車，咦，月光唔見咗嘅？佢係咪蕩失路呀？',
      retellingReadings: { 唔見咗嘅: 'm4 gin3 zo2 ge2' },
      en: 'Oh, the moon has gone! Has it lost its way?',
    },
    {
      illustration: 'story_moon_5',
      text: '我 舉起 燈籠 帶路。 月亮 從 雲 裏 出來 了！',
      retelling:
        '我舉高個燈籠，大聲叫：「我喺呢度呀！」月光就由雲後面走返出嚟喇！',
      retellingReadings: { 走返: 'zau2 faan1' },
      en: 'I hold up my lantern to show the way. Out comes the moon from the clouds!',
    },
    {
      illustration: 'story_moon_6',
      text: '到 家 了， 我 分 一半 月餅 給 它。 月亮， 晚安！',
      retelling: '返到屋企喇。我擺半個月餅喺窗邊，請月光食。月光，早唞啦！',
      retellingReadings: { 返到: 'faan1 dou3' },
      en: 'Home at last. I share half my mooncake with it. Good night, Moon!',
    },
  ],
};
