import { createCantoneseClip } from '../../clips';
import { createWordChoice, defineSkill } from '../../questionParts';

/** What Dino can wear, in drawing order, with the part of him that it takes. Anything else goes in his bag. */
// prettier-ignore
const SLOTS_BY_ITEM = {
  shorts: 'legs', shoes: 'feet', sandals: 'feet', slippers: 'feet', wellies: 'feet',
  t_shirt: 'body', jumper: 'body', coat: 'body', raincoat: 'body', pyjamas: 'body',
  swim_ring: 'waist', schoolbag: 'back', scarf: 'neck', gloves: 'hands', sunglasses: 'eyes',
  cap: 'head', sun_hat: 'head', woolly_hat: 'head', umbrella: 'grip',
};

/** Items that are not vocabulary words. */
const EXTRA_ITEMS = {
  swim_ring: {
    label: { zhHant: '游泳圈', en: 'swim ring' },
    audio: createCantoneseClip('水泡', { 泡: 'pou5' }),
  },
  radio: {
    label: { zhHant: '收音機', en: 'radio' },
    audio: createCantoneseClip('收音機'),
  },
  batteries: {
    label: { zhHant: '電池', en: 'batteries' },
    audio: createCantoneseClip('電芯'),
  },
};

export function createItemChoice(id) {
  const slot = SLOTS_BY_ITEM[id];
  return {
    ...(EXTRA_ITEMS[id]
      ? { id, illustration: id, ...EXTRA_ITEMS[id] }
      : createWordChoice(id)),
    ...(slot && {
      slot,
      layer: Object.keys(SLOTS_BY_ITEM).indexOf(id),
      wornIllustration: `worn_${id}`,
    }),
  };
}

// prettier-ignore
const SKILLS = {
  sunAndRain: defineSkill({
    id: 'dress-for-sun-and-rain',
    name: { zhHant: '晴天和雨天的衣物', en: 'Dressing for sun and rain' },
    homeTip: { zhHant: '出門前一起看看窗外，讓孩子決定帶帽子還是雨衣。', en: 'Look outside together, and let your child choose a hat or a raincoat.' },
  }),
  hotAndCold: defineSkill({
    id: 'dress-for-hot-and-cold',
    name: { zhHant: '按冷熱穿衣', en: 'Dressing for hot and cold days' },
    homeTip: { zhHant: '拿出一厚一薄兩件衣服，問孩子今天該穿哪件。', en: 'Offer one thick and one thin top, and ask which suits today.' },
  }),
  outings: defineSkill({
    id: 'pack-for-outings',
    name: { zhHant: '為外出收拾物品', en: 'Packing for an outing' },
    homeTip: { zhHant: '讓孩子自己收拾背包，説説每件東西有甚麼用。', en: 'Let your child pack their own bag and say what each thing is for.' },
  }),
  storms: defineSkill({
    id: 'prepare-for-storms',
    name: { zhHant: '颱風和暴雨的準備', en: 'Preparing for typhoons and rainstorms' },
    homeTip: { zhHant: '一起準備打風用品箱：電筒、食水和乾糧。', en: 'Make a typhoon box together, with a torch, water and dry food.' },
  }),
};

/*
 * An outing lists `suitableIds`, and `unsuitableIds` that nobody would defend
 * for it. Doubtful items are in neither: an umbrella is also used in the sun.
 */
// prettier-ignore
export const OUTINGS_BY_CLASS = {
  N: [
    { id: 'sunny', illustration: 'outing_sunny', zhHant: '太陽猛烈，要穿戴甚麼？', en: 'It is sunny. What should Dino wear?', spoken: '今日好曬呀，我要着啲咩、戴啲咩呢？', outcome: '唔怕曬喇！', suitableIds: ['sun_hat', 'sunglasses', 'cap'], unsuitableIds: ['raincoat', 'wellies', 'woolly_hat'], learningItem: SKILLS.sunAndRain },
    { id: 'rainy', illustration: 'outing_rainy', zhHant: '下雨了，要用甚麼？', en: 'It is raining. What does Dino need?', spoken: '落雨喇，要用啲咩先唔會濕呢？', outcome: '唔怕淋濕喇！', suitableIds: ['umbrella', 'raincoat', 'wellies'], unsuitableIds: ['sunglasses', 'slippers', 'pyjamas'], rewardIllustration: 'rainbow', learningItem: SKILLS.sunAndRain },
  ],
  K1: [
    { id: 'hot', illustration: 'outing_hot', zhHant: '天氣很熱，要穿戴甚麼？', en: 'It is hot. What should Dino wear?', spoken: '今日好熱呀，着啲咩先涼爽呢？', outcome: '好涼爽呀！', suitableIds: ['t_shirt', 'shorts', 'sandals', 'sun_hat'], unsuitableIds: ['coat', 'jumper', 'scarf', 'gloves', 'woolly_hat'], learningItem: SKILLS.hotAndCold },
    { id: 'cold', illustration: 'outing_cold', zhHant: '天氣很冷，要穿戴甚麼？', en: 'It is cold. What should Dino wear?', spoken: '今日好凍呀，着啲咩先夠暖呢？', outcome: '暖笠笠呀！', suitableIds: ['coat', 'jumper', 'scarf', 'gloves', 'woolly_hat'], unsuitableIds: ['shorts', 'sandals', 'sun_hat', 'swim_ring'], learningItem: SKILLS.hotAndCold },
  ],
  K2: [
    { id: 'beach', illustration: 'outing_beach', zhHant: '去沙灘游泳，要帶甚麼？', en: 'Dino is going to the beach. What does he need?', spoken: '我去沙灘游水，要帶啲咩呢？', outcome: '可以去玩水喇！', suitableIds: ['swim_ring', 'towel', 'sunglasses', 'sun_hat', 'sandals'], unsuitableIds: ['scarf', 'woolly_hat', 'gloves', 'computer'], learningItem: SKILLS.outings },
    { id: 'hike', illustration: 'outing_country', zhHant: '去遠足，要帶甚麼？', en: 'Dino is going hiking. What does he need?', spoken: '我去行山，要帶啲咩呢？', readings: { 行: 'haang4' }, outcome: '可以出發喇！', suitableIds: ['shoes', 'cap', 'water_bottle', 'sandwich'], unsuitableIds: ['slippers', 'pyjamas', 'swim_ring', 'television'], learningItem: SKILLS.outings },
    { id: 'school', illustration: 'outing_school', zhHant: '上學去，要帶甚麼？', en: 'Dino is going to school. What does he need?', spoken: '我返學喇，要帶啲咩呢？', outcome: '開開心心返學去！', suitableIds: ['schoolbag', 'water_bottle', 'book', 'pencil_case', 'shoes'], unsuitableIds: ['swim_ring', 'pyjamas', 'television', 'wok'], learningItem: SKILLS.outings },
    { id: 'picnic', illustration: 'outing_sunny', zhHant: '去公園野餐，要帶甚麼？', en: 'Dino is going on a picnic. What does he need?', spoken: '我去公園野餐，要帶啲咩呢？', outcome: '可以開餐喇！', suitableIds: ['sandwich', 'apple', 'juice', 'sun_hat'], unsuitableIds: ['pyjamas', 'swim_ring', 'television', 'hammer'], learningItem: SKILLS.outings },
  ],
  K3: [
    { id: 'amber-rain', illustration: 'outing_rainy', signalIllustration: 'signal_rain_amber', zhHant: '黃色暴雨，上學要穿戴甚麼？', en: 'Amber rainstorm. What does Dino need for school?', spoken: '黃色暴雨，照常返學。要用啲咩呢？', outcome: '拖實大人，小心跣親。', suitableIds: ['raincoat', 'wellies', 'umbrella', 'schoolbag'], unsuitableIds: ['slippers', 'sunglasses', 'kite', 'swim_ring'], rewardIllustration: 'rainbow', learningItem: SKILLS.storms },
    { id: 'signal-3', illustration: 'outing_indoors', signalIllustration: 'signal_typhoon_3', zhHant: '三號風球停課，可以玩甚麼？', en: 'Signal 3: no school. What can Dino play with?', spoken: '三號風球，幼稚園停課。留喺屋企可以玩啲咩呢？', outcome: '留喺屋企最安全。', suitableIds: ['book', 'jigsaw', 'crayon', 'blocks'], unsuitableIds: ['kite', 'bicycle', 'swim_ring'], learningItem: SKILLS.storms },
    { id: 'signal-8', illustration: 'outing_indoors', signalIllustration: 'signal_typhoon_8', zhHant: '八號風球快到，要準備甚麼？', en: 'Signal 8 is coming. What should be ready at home?', spoken: '就嚟打八號風球，屋企要準備啲咩呢？', outcome: '準備好喇！記住離開窗邊。', suitableIds: ['torch', 'water', 'food_tin', 'bread', 'radio'], unsuitableIds: ['kite', 'sun_hat', 'sunglasses', 'swim_ring'], learningItem: SKILLS.storms },
    { id: 'power-cut', illustration: 'outing_indoors', signalIllustration: 'signal_typhoon_8', zhHant: '打風停電了，甚麼還有用？', en: 'The typhoon has cut the power. What still helps?', spoken: '打風停咗電，邊啲嘢唔使插電，又幫到手呢？', outcome: '停電都唔使驚喇！', suitableIds: ['torch', 'batteries', 'radio'], unsuitableIds: ['television', 'fridge', 'hairdryer'], learningItem: SKILLS.storms },
    { id: 'black-rain', illustration: 'outing_indoors', signalIllustration: 'signal_rain_black', zhHant: '黑色暴雨，用甚麼知道天氣消息？', en: 'Black rainstorm. How can Dino get the weather news?', spoken: '黑色暴雨，要留喺室內。用啲咩可以知道天氣消息呢？', outcome: '等雨停咗先好出街。', suitableIds: ['radio', 'television', 'computer'], unsuitableIds: ['torch', 'umbrella', 'wellies', 'kite'], learningItem: SKILLS.storms },
  ],
};
