/** Each Education Bureau code point, with the variants that keyboards and handouts use for it. */
const VARIANTS_BY_STANDARD_FORM = {
  説: '說',
  温: '溫',
  户: '戶',
  兑: '兌',
  裏: '裡',
  着: '著',
  麪: '麵',
  衞: '衛',
  羣: '群',
  牀: '床',
  線: '綫',
  粽: '糉',
  脣: '唇',
  雞: '鷄',
  豬: '猪',
  貓: '猫',
  腳: '脚',
  黃: '黄',
  錘: '鎚',
  枱: '檯',
  櫈: '凳',
};

/** Variants that apply only within one word. */
const STANDARD_WORDS_BY_VARIANT = new Map([
  ['鞦韆', '秋千'],
  ['榴蓮', '榴槤'],
  ['蕃茄', '番茄'],
  ['春捲', '春卷'],
]);

const STANDARD_FORMS_BY_VARIANT = new Map([
  ...STANDARD_WORDS_BY_VARIANT,
  ...Object.entries(VARIANTS_BY_STANDARD_FORM).map(pair => pair.reverse()),
]);
const VARIANT_PATTERN = new RegExp(
  [...STANDARD_FORMS_BY_VARIANT.keys()].join('|'),
  'g',
);

/** Returns `text` in the Education Bureau's code points. Its length does not change. */
export function standardizeChinese(text) {
  return text.replace(VARIANT_PATTERN, variant =>
    STANDARD_FORMS_BY_VARIANT.get(variant),
  );
}
