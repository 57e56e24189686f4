export const FIRST_DAY_AT_SCHOOL = {
  id: 'first-day',
  title: { zhHant: '第一天 上學', en: 'The First Day at School' },
  coverPageNumber: 2,
  pages: [
    {
      illustration: 'story_first_day_1',
      text: '今天， 美美 第一天 上學。 她 拉着 媽媽， 不肯 放手。',
      retelling:
        '今日係美美第一日返學。行到學校門口，佢實一實拖住媽咪，點都唔肯放手。',
      en: 'Today is Mei Mei’s first day at school. She holds on to Mummy and will not let go.',
    },
    {
      illustration: 'story_first_day_2',
      text: '媽媽 在 她 的 手心 畫了 一個 心： 「想 我， 就 看看。」',
      retelling: '媽咪喺佢手板度畫咗個心心，話：「掛住我嘅時候，就望吓佢啦。」',
      en: 'Mummy draws a heart on her palm. “When you miss me, have a look.”',
    },
    {
      illustration: 'story_first_day_3',
      text: '課室 裏， 大家 都 在 玩。 美美 看看 手心， 沒有 哭。',
      retelling:
        '入到課室，個個都玩緊。美美有少少驚，佢望吓手板個心心，就冇喊喇。',
      en: 'In the classroom everyone is playing. Mei Mei looks at her palm, and she does not cry.',
    },
    {
      illustration: 'story_first_day_4',
      text: '咦， 誰 在 哭？ 原來 樂樂 也 想 媽媽。',
      retelling: '咦，邊個喺度喊呀？原來係樂樂，佢都好掛住媽咪呀。',
      en: 'Oh, who is crying? It is Lok Lok. He misses his mummy too.',
    },
    {
      illustration: 'story_first_day_5',
      text: '美美 也 給 他 畫了 一個 心。 樂樂 笑 了！',
      retelling: '美美攞起枝筆，都幫樂樂畫咗個心心。樂樂即刻笑返喇！',
      retellingReadings: { 笑返: 'siu3 faan1' },
      en: 'Mei Mei draws a heart for him too. Lok Lok smiles!',
    },
    {
      illustration: 'story_first_day_6',
      text: '音樂 響起， 他們 一起 跳舞， 真 快樂！',
      retelling: '老師彈琴喇！佢哋跟住音樂，手拖手一齊跳舞，好開心呀！',
      en: 'The music starts and they dance together. How happy they are!',
    },
    {
      illustration: 'story_first_day_7',
      text: '放學 了， 美美 也 給 媽媽 畫 一個 心： 「我 長大 了！」',
      retelling:
        '放學喇！美美都幫媽咪畫咗個心心，話：「我大個女喇！你掛住我，就望吓佢啦！」',
      en: 'At home time Mei Mei draws a heart for Mummy as well. “I am a big girl now!”',
    },
  ],
};
