export const DIM_SUM_WITH_GRANDMA = {
  id: 'dim-sum',
  title: { zhHant: '和 婆婆 飲茶', en: 'Dim Sum with Grandma' },
  coverPageNumber: 2,
  pages: [
    {
      illustration: 'story_dim_sum_1',
      text: '星期天， 樂樂 和 婆婆 去 飲茶。 茶樓 真 熱鬧！',
      retelling: '星期日，樂樂同婆婆去飲茶。茶樓好多人，好熱鬧呀！',
      en: 'On Sunday Lok Lok goes for dim sum with Grandma. The teahouse is so lively!',
    },
    {
      illustration: 'story_dim_sum_2',
      text: '點心車 來 了！ 打開 蒸籠， 有 三 隻 蝦餃。',
      retelling: '點心車嚟喇！打開個蒸籠，嘩，有三隻熱辣辣嘅蝦餃呀！',
      en: 'Here comes the trolley! Off comes the lid, and there are three prawn dumplings.',
    },
    {
      illustration: 'story_dim_sum_3',
      text: '樂樂 用力 一 夾。 哎呀， 蝦餃 飛 起來 了！',
      retelling: '樂樂攞起對筷子，大力一夾。哎呀，隻蝦餃飛咗出去呀！',
      en: 'Lok Lok squeezes his chopsticks hard. Oops, the dumpling takes off!',
    },
    {
      illustration: 'story_dim_sum_4',
      text: '飛過 茶壺， 飛過 叉燒包， 飛過 伯伯 的 報紙！',
      retelling: '隻蝦餃飛過茶壺，飛過叉燒包，仲飛過隔籬伯伯份報紙添！',
      en: 'It flies over the teapot, over the pork buns and over an old man’s newspaper!',
    },
    {
      illustration: 'story_dim_sum_5',
      text: '婆婆 舉起 筷子， 一下子 就 夾住 了！',
      retelling: '婆婆唔慌唔忙，舉起對筷子，一嘢就夾住咗！婆婆好犀利呀！',
      en: 'Grandma lifts her chopsticks and catches it, just like that!',
    },
    {
      illustration: 'story_dim_sum_6',
      text: '樂樂 再 試 一次， 輕輕 夾。 「這 隻 給 婆婆！」',
      retelling:
        '樂樂再試多次，今次輕輕力夾。得咗喇！佢話：「婆婆，呢隻俾你食！」',
      retellingReadings: { 輕輕: 'heng1 heng1' },
      en: 'Lok Lok tries again, gently this time. “This one is for Grandma!”',
    },
  ],
};
