export const WHOSE_UMBRELLA = {
  id: 'umbrella',
  title: { zhHant: '誰 的 雨傘', en: 'Whose Umbrella?' },
  coverPageNumber: 3,
  pages: [
    {
      illustration: 'story_umbrella_1',
      text: '下雨 了。 草地 上 有 一 把 紅 雨傘， 是 誰 的 呢？',
      retelling: '落雨喇。獅子山下面嘅草地有一把紅色嘅遮，係邊個㗎呢？',
      en: 'It is raining. There is a red umbrella on the grass. Whose can it be?',
    },
    {
      illustration: 'story_umbrella_2',
      text: '小兔 跳 過來： 「不是 我 的， 讓 我 躲 一下 吧！」',
      retelling: '兔仔跳過嚟，話：「把遮唔係我㗎，不過俾我避一陣雨先啦！」',
      en: 'Rabbit hops over. “It is not mine, but let me shelter here!”',
    },
    {
      illustration: 'story_umbrella_3',
      text: '青蛙 和 小狗 也 來 了。 小兔 説： 「快 進來！」',
      retelling:
        '青蛙同狗仔都嚟咗，淋到成身濕晒。兔仔話：「快啲入嚟，一齊遮啦！」',
      en: 'Frog and Puppy come along too. “Quick, come in!” says Rabbit.',
    },
    {
      illustration: 'story_umbrella_4',
      text: '大象 也 來 了。 可是 他 太 大， 怎麼辦 呢？',
      retelling: '大笨象都嚟咗。但係佢太大隻喇，點都入唔到去，點算好呢？',
      en: 'Elephant comes along too. But he is too big. What can they do?',
    },
    {
      illustration: 'story_umbrella_5',
      text: '大家 爬到 大象 頭 上， 一起 給 他 撐傘！',
      retelling: '有辦法喇！大家爬上大笨象個頭度，一齊幫佢擔遮！',
      en: 'Everyone climbs on to Elephant’s head, and they hold the umbrella for him!',
    },
    {
      illustration: 'story_umbrella_6',
      text: '雨 停 了。 小 蝸牛 説： 「雨傘 是 我 的， 下次 再 來！」',
      retelling:
        '停雨喇。蝸牛仔話：「把遮係我㗎，下次再嚟啦！」原來佢一直都喺度，你搵唔搵到佢呀？',
      en: 'The rain stops. “The umbrella is mine,” says little Snail. “Do come again!”',
    },
  ],
};
