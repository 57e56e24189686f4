/**
 * `fontFamily` values. Each is both the file name in src/assets/fonts, which
 * Android looks up, and the PostScript name, which iOS looks up. Choose a weight
 * by family: with `fontWeight`, Android falls back to the system font.
 */
export const FONTS = {
  chinese: 'ChironGoRoundTC-Medium',
  chineseBold: 'ChironGoRoundTC-Bold',
  latin: 'Fredoka-Medium',
  latinBold: 'Fredoka-SemiBold',
  taughtLatin: 'Andika',
  taughtLatinBold: 'Andika-Bold',
  kai: 'DinoKai',
  kaiHongKong: 'DinoKaiHK',
};

/**
 * Characters to set in `FONTS.kaiHongKong`, because their form in `FONTS.kai`
 * departs from the one that Hong Kong schools teach. The list is model-labelled.
 */
export const KAI_HONG_KONG_CHARACTERS =
  '花沙葉竹龍米菜茶糖梨粥糕紫老桌房立站拉有少前北新反時請樂氣片位泥晴粉青肩背粟蝶次清尖';
