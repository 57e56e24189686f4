import { createCantoneseClip } from '../clips';
import { getWord } from '../vocabulary';

/** The first of the space-separated `wordIds` is also the theme's picture. */
function defineTheme({ wordIds, ...theme }) {
  const words = wordIds.split(' ').map(id => getWord(id));
  return {
    ...theme,
    audio: createCantoneseClip(theme.label.zhHant),
    illustration: words[0].illustration,
    words,
  };
}

/** Word sets of memory match and bubble pop. A word has at most two characters, to fit the smallest card. */
export const TOY_THEMES = [
  {
    id: 'sea',
    label: { zhHant: '海洋', en: 'The sea' },
    backdrop: 'backdrop_coral_reef',
    wordIds: 'dolphin fish whale crab octopus turtle penguin starfish ship',
  },
  {
    id: 'farm',
    label: { zhHant: '農場', en: 'The farm' },
    backdrop: 'backdrop_farmyard',
    wordIds: 'cow cat dog rabbit pig sheep duck horse chick rooster mouse bee',
  },
  {
    id: 'fruit',
    label: { zhHant: '水果', en: 'Fruit' },
    backdrop: 'backdrop_orchard',
    wordIds:
      'watermelon apple orange banana grapes strawberry pear peach mango pineapple lemon cherry',
  },
  {
    id: 'jungle',
    label: { zhHant: '野生動物', en: 'Wild animals' },
    backdrop: 'backdrop_jungle',
    wordIds: 'lion tiger elephant monkey panda bear zebra snake fox frog',
  },
  {
    id: 'food',
    label: { zhHant: '美食', en: 'Tasty food' },
    backdrop: 'backdrop_teahouse',
    wordIds:
      'egg_tart har_gow siu_mai rice_roll spring_roll cake biscuit bread ice_cream milk fish_ball',
  },
  {
    id: 'transport',
    label: { zhHant: '交通工具', en: 'Transport' },
    backdrop: 'backdrop_promenade',
    wordIds:
      'tram bus taxi minibus ferry aeroplane train rocket bicycle lorry police_car',
  },
  {
    id: 'toys',
    label: { zhHant: '玩具', en: 'Toys' },
    backdrop: 'backdrop_bedroom',
    wordIds:
      'rocking_horse ball balloon blocks drum jigsaw kite spinning_top football',
  },
  {
    id: 'nature',
    label: { zhHant: '大自然', en: 'Nature' },
    backdrop: 'backdrop_meadow',
    wordIds:
      'rainbow sun moon star cloud tree flower leaf mountain butterfly bird snail',
  },
].map(defineTheme);
