// prettier-ignore
export const SILHOUETTE_WORD_IDS_BY_STAGE = [
  ['ball', 'giraffe', 'umbrella', 'fish', 'chair', 'banana', 'star', 'toy_car'],
  ['cat', 'elephant', 'duck', 'butterfly', 'rabbit', 'turtle', 'crab', 'snail'],
  ['cup', 'kettle', 'lamp', 'key', 'scissors', 'spoon', 'comb', 'electric_fan'],
];

/** Rows are `[character, jyutping, id of the word that it pictures]`. */
// prettier-ignore
export const PICTOGRAPHS_BY_STAGE = [
  [['日', 'jat6', 'sun'], ['月', 'jyut6', 'moon'], ['山', 'saan1', 'mountain'], ['火', 'fo2', 'fire'], ['木', 'muk6', 'tree']],
  [['水', 'seoi2', 'river'], ['田', 'tin4', 'field'], ['雨', 'jyu5', 'rain'], ['口', 'hau2', 'mouth'], ['手', 'sau2', 'hand']],
  [['目', 'muk6', 'eye'], ['耳', 'ji5', 'ear'], ['牛', 'ngau4', 'cow'], ['羊', 'joeng4', 'sheep'], ['魚', 'jyu4', 'fish']],
];

// In stage 3 the words share characters, so one character is not enough to tell them apart.
// prettier-ignore
export const TWO_CHARACTER_WORD_IDS_BY_STAGE = [
  ['sun', 'moon', 'apple', 'bus', 'bird', 'elephant', 'schoolbag', 'milk'],
  ['watermelon', 'aeroplane', 'panda', 'umbrella', 'pencil', 'balloon', 'frog', 'toothbrush'],
  ['train', 'tram', 'bicycle', 'rocket', 'telephone', 'computer', 'egg', 'cake'],
];

/**
 * Rows are `[measure word, jyutping, ids of nouns that take it]`. No noun may
 * also take another measure word of its stage: 一枝花 keeps 枝 apart from 朵.
 */
// prettier-ignore
export const MEASURE_WORDS_BY_STAGE = [
  [['隻', 'zek3', ['cat', 'bird', 'butterfly']], ['本', 'bun2', ['book']], ['朵', 'do2', ['flower']], ['件', 'gin6', ['coat', 'shirt']], ['條', 'tiu4', ['fish', 'rainbow', 'towel']]],
  [['枝', 'zi1', ['pencil', 'crayon']], ['張', 'zoeng1', ['paper', 'bed', 'map']], ['架', 'gaa3', ['aeroplane', 'helicopter']], ['碗', 'wun2', ['rice', 'tong_yuen']], ['盞', 'zaan2', ['lamp']]],
  [['把', 'baa2', ['umbrella', 'comb', 'ruler']], ['座', 'zo6', ['mountain']], ['對', 'deoi3', ['gloves', 'slippers', 'socks']], ['棵', 'fo2', ['tree']], ['杯', 'bui1', ['water', 'juice']]],
];
