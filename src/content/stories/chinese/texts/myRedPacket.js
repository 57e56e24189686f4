export const MY_RED_PACKET = {
  id: 'red-packet',
  title: { zhHant: '我 的 利是', en: 'My Red Packet' },
  coverPageNumber: 3,
  pages: [
    {
      illustration: 'story_red_packet_1',
      text: '新年 到！ 我 向 爺爺 拜年， 他 給 我 一 封 利是。',
      retelling:
        '新年到喇！我同爺爺講：「恭喜發財，身體健康！」爺爺就俾咗封利是我。',
      en: 'It is New Year! I wish Grandpa a good year, and he gives me a red packet.',
    },
    {
      illustration: 'story_red_packet_2',
      text: '買 甚麼 好 呢？ 機械人？ 雞蛋仔？ 還是 大 皮球？',
      retelling: '買啲咩好呢？買機械人？買雞蛋仔？定係買個大波呢？',
      en: 'What shall I buy? A robot? An egg waffle? Or a big ball?',
    },
    {
      illustration: 'story_red_packet_3',
      text: '舞獅 來 了！ 哎呀， 獅子 咬住 我 的 利是！',
      retelling: '有舞獅睇呀！哎呀，隻獅子擘大個口，一啖咬住我封利是！',
      en: 'Here comes the lion dance! Oh no, the lion has my red packet in its mouth!',
    },
    {
      illustration: 'story_red_packet_4',
      text: '獅子 眨眨眼， 把 利是 還給 我。 爺爺 哈哈 大笑。',
      retelling: '獅子眨吓眼，就俾返封利是我。原來佢同我玩咋！爺爺笑到停唔到。',
      retellingReadings: { 俾返: 'bei2 faan1' },
      en: 'The lion winks and gives it back. Grandpa laughs and laughs.',
    },
    {
      illustration: 'story_red_packet_5',
      text: '爺爺 的 手 真 冷！ 我 知道 要 買 甚麼 了。',
      retelling:
        '我拖住爺爺，嘩，佢隻手好凍呀！我知道要買啲咩喇。你估唔估到呀？',
      en: 'Grandpa’s hand is so cold! Now I know what to buy.',
    },
    {
      illustration: 'story_red_packet_6',
      text: '我 送 爺爺 一 雙 手套。 他 的 手 暖， 心 也 暖。',
      retelling: '我買咗對紅色手套送俾爺爺。爺爺對手暖笠笠，個心都暖笠笠。',
      en: 'I give Grandpa a pair of gloves. His hands are warm, and so is his heart.',
    },
  ],
};
