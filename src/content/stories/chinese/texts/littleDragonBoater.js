export const LITTLE_DRAGON_BOATER = {
  id: 'dragon-boat',
  title: { zhHant: '小小 龍舟 手', en: 'The Little Dragon Boater' },
  coverPageNumber: 5,
  pages: [
    {
      illustration: 'story_dragon_boat_1',
      text: '端午節 到 了， 美美 也 想 划 龍舟。',
      retelling: '端午節到喇！大澳好多人扒龍舟，美美都好想一齊扒。',
      en: 'It is the Dragon Boat Festival, and Mei Mei wants to paddle too.',
    },
    {
      illustration: 'story_dragon_boat_2',
      text: '她 比一比 長短。 哎呀， 船槳 比 她 還 長！',
      retelling: '美美同枝船槳比吓長短。哎呀，枝槳仲長過佢，點扒呀？',
      en: 'She compares their lengths. Oh dear, the paddle is longer than she is!',
    },
    {
      illustration: 'story_dragon_boat_3',
      text: '公公 説： 「你 來 打鼓 吧！」 美美 穿上 救生衣。',
      retelling: '公公話：「不如你嚟打鼓啦！」美美好開心，即刻着住件救生衣。',
      en: '“You can beat the drum!” says Grandpa. Mei Mei puts on a life jacket.',
    },
    {
      illustration: 'story_dragon_boat_4',
      text: '她 打 得 太 快， 大家 跟不上， 龍舟 團團轉！',
      retelling: '美美打得太快喇，大家跟唔切，搞到隻龍舟喺度氹氹轉！',
      en: 'She drums too fast. Nobody can keep up, and the boat spins round and round!',
    },
    {
      illustration: 'story_dragon_boat_5',
      text: '美美 吸 一口氣， 慢慢 打。 大家 一起 划， 真 整齊！',
      retelling:
        '美美深呼吸，再慢慢打：一、二！一、二！大家跟住一齊扒，好齊整呀！',
      en: 'Mei Mei takes a breath and drums slowly. Everyone paddles together, right in time!',
    },
    {
      illustration: 'story_dragon_boat_6',
      text: '到 終點 了！ 美美 的 獎品， 是 一 隻 大 粽子！',
      retelling: '到終點喇！大家一齊歡呼。美美嘅獎品，係一隻好大好大嘅粽呀！',
      en: 'They reach the finish! Mei Mei’s prize is a great big rice dumpling!',
    },
  ],
};
