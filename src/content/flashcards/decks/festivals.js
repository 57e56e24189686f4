export const FESTIVALS_DECK = {
  id: 'festivals',
  title: { zhHant: '節日', en: 'Festivals' },
  illustration: 'lantern',
  rows: [
    ['gift', '生日快樂！這是你的禮物。', 'Happy birthday! Here is your gift.'],
    [
      'red_packet',
      '我用雙手接利是。',
      'I take the red packet with both hands.',
    ],
    [
      'new_year_cake',
      '吃年糕，快高長大。',
      'Eat New Year cake and grow up tall.',
    ],
    ['lion_dance', '街上有舞獅表演。', 'There is a lion dance in the street.'],
    ['fireworks', '煙花照亮了海港。', 'Fireworks light up the harbour.'],
    ['easter_egg', '我找到一隻復活蛋。', 'I have found an Easter egg.'],
    ['dragon_boat', '龍舟比賽開始了。', 'The dragon boat race has begun.'],
    [
      'rice_dumpling',
      '婆婆教我包粽子。',
      'Grandma teaches me to wrap rice dumplings.',
    ],
    [
      'mooncake',
      '我們一邊賞月，一邊吃月餅。',
      'We eat mooncake as we watch the moon.',
      { 賞月: 'soeng2 jyut6' },
    ],
    ['lantern', '我有一個白兔燈籠。', 'I have a rabbit lantern.'],
    [
      'tong_yuen',
      '冬至一家人吃湯圓。',
      'We eat sweet dumplings at the winter solstice.',
    ],
    [
      'christmas_tree',
      '聖誕樹上掛滿彩燈。',
      'The Christmas tree is covered in lights.',
    ],
  ],
};
