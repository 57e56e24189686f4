import { createCantoneseClip } from '../../clips';
import { createText } from '../../questionParts';

const SMALL_SCALE = 0.55;

/**
 * A bin shows `labelIllustrations` on its front, says its name when tapped and
 * accepts the words `wordIds`, drawn at `scale`. With `isSmall`, the bin is
 * small rather than its label.
 */
function defineBin({ id, label, spoken, wordIds, scale = 1, ...pictures }) {
  return {
    id,
    label: createText(label),
    audio: createCantoneseClip(spoken),
    illustration: 'storage_crate',
    wordIds,
    scale,
    ...pictures,
  };
}

// prettier-ignore
const WORD_IDS = {
  food: ['bread', 'cake', 'biscuit', 'sandwich', 'banana', 'egg_tart', 'ice_cream', 'carrot', 'pineapple_bun'],
  toys: ['ball', 'toy_car', 'robot', 'kite', 'spinning_top', 'doll', 'rubber_duck', 'rocking_horse', 'drum'],
  clothes: ['trousers', 'shorts', 'skirt', 'dress', 'coat', 'jumper', 'socks', 'scarf', 'pyjamas'],
  fruit: ['orange', 'banana', 'strawberry', 'pear', 'mango', 'peach'],
};

export const SIZE_BINS = [
  defineBin({
    id: 'big',
    label: ['大', 'Big'],
    spoken: '大籃',
    illustration: 'basket_wicker',
    labelIllustrations: ['elephant'],
  }),
  defineBin({
    id: 'small',
    label: ['小', 'Small'],
    spoken: '細籃',
    illustration: 'basket_wicker',
    labelIllustrations: ['mouse'],
    scale: SMALL_SCALE,
    isSmall: true,
  }),
];

// prettier-ignore
export const KIND_BINS = [
  defineBin({ id: 'food', label: ['食物', 'Food'], spoken: '呢度放食物', illustration: 'basket_wicker', labelIllustrations: ['apple'], wordIds: WORD_IDS.food }),
  defineBin({ id: 'toys', label: ['玩具', 'Toys'], spoken: '呢度放玩具', illustration: 'toy_chest', labelIllustrations: ['teddy_bear'], wordIds: WORD_IDS.toys }),
  defineBin({ id: 'clothes', label: ['衣物', 'Clothes'], spoken: '呢度放衫褲', illustration: 'clothes_drawer', labelIllustrations: ['t_shirt'], wordIds: WORD_IDS.clothes }),
];

// prettier-ignore
export const MATERIAL_BINS = [
  defineBin({ id: 'paper', label: ['廢紙', 'Paper'], spoken: '藍色桶，收廢紙', illustration: 'recycling_bin_blue', labelIllustrations: ['label_paper'], wordIds: ['newspaper', 'cardboard_box', 'envelope', 'paper_bag', 'egg_carton', 'paper_plane'] }),
  defineBin({ id: 'metal', label: ['金屬', 'Metal'], spoken: '黃色桶，收金屬', illustration: 'recycling_bin_yellow', labelIllustrations: ['label_metal'], wordIds: ['drink_can', 'food_tin', 'biscuit_tin', 'saucepan', 'bottle_top'] }),
  defineBin({ id: 'plastic', label: ['塑膠', 'Plastic'], spoken: '啡色桶，收塑膠', illustration: 'recycling_bin_brown', labelIllustrations: ['label_plastic'], wordIds: ['plastic_bottle', 'shampoo_bottle', 'plastic_bag', 'plastic_bucket', 'yoghurt_pot'] }),
];

// prettier-ignore
export const SIZE_AND_KIND_BINS = [
  defineBin({ id: 'big-fruit', label: ['大的水果', 'Big fruit'], spoken: '大嘅生果', labelIllustrations: ['apple'], wordIds: WORD_IDS.fruit }),
  defineBin({ id: 'small-fruit', label: ['小的水果', 'Small fruit'], spoken: '細嘅生果', labelIllustrations: ['apple'], wordIds: WORD_IDS.fruit, scale: SMALL_SCALE }),
  defineBin({ id: 'big-toys', label: ['大的玩具', 'Big toys'], spoken: '大嘅玩具', labelIllustrations: ['teddy_bear'], wordIds: WORD_IDS.toys }),
  defineBin({ id: 'small-toys', label: ['小的玩具', 'Small toys'], spoken: '細嘅玩具', labelIllustrations: ['teddy_bear'], wordIds: WORD_IDS.toys, scale: SMALL_SCALE }),
];

// prettier-ignore
export const HABITAT_BINS = {
  sky: [
    defineBin({ id: 'sky-animals', label: ['會飛的動物', 'Animals that fly'], spoken: '識飛嘅動物', labelIllustrations: ['cloud', 'cat'], wordIds: ['bird', 'bee', 'butterfly', 'owl'] }),
    defineBin({ id: 'sky-vehicles', label: ['天上的交通工具', 'Vehicles that fly'], spoken: '天上嘅交通工具', labelIllustrations: ['cloud', 'steering_wheel'], wordIds: ['aeroplane', 'helicopter', 'rocket'] }),
  ],
  water: [
    defineBin({ id: 'water-animals', label: ['水中的動物', 'Water animals'], spoken: '住喺水入面嘅動物', labelIllustrations: ['sea', 'cat'], wordIds: ['fish', 'whale', 'dolphin', 'octopus'] }),
    defineBin({ id: 'water-vehicles', label: ['水上的交通工具', 'Boats'], spoken: '水上嘅交通工具', labelIllustrations: ['sea', 'steering_wheel'], wordIds: ['ship', 'ferry', 'sailing_boat'] }),
  ],
  land: [
    defineBin({ id: 'land-animals', label: ['陸上的動物', 'Land animals'], spoken: '陸地上嘅動物', labelIllustrations: ['grass', 'cat'], wordIds: ['lion', 'giraffe', 'zebra', 'horse', 'rabbit', 'panda'] }),
    defineBin({ id: 'land-vehicles', label: ['陸上的交通工具', 'Land vehicles'], spoken: '陸地上嘅交通工具', labelIllustrations: ['grass', 'steering_wheel'], wordIds: ['bus', 'taxi', 'tram', 'lorry', 'bicycle', 'minibus'] }),
  ],
};
