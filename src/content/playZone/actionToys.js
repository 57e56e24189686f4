import { ROUTES } from '../../config/routeNames';
import { createCantoneseClip, createEnglishClip } from '../clips';
import { getWord } from '../vocabulary';
import { defineToy } from './defineToy';
import { TOY_THEMES } from './toyThemes';

const VEHICLES = [
  'taxi',
  'bus',
  'minibus',
  'fire_engine',
  'police_car',
  'car',
].map(id => {
  const { label, illustration, spokenAudio } = getWord(id);
  return {
    id,
    label,
    illustration,
    audio: spokenAudio,
    rearIllustration: `racer_${id}`,
    backdrop: 'backdrop_promenade',
  };
});

export const RACE_FRUIT =
  'apple orange banana grapes strawberry watermelon pear peach mango pineapple lemon cherry'
    .split(' ')
    .map(id => getWord(id));

/** What the second card of a pair shows. */
export const MATCH_MODES = [
  {
    id: 'picture',
    label: { zhHant: '圖配圖', en: 'Picture to picture' },
    audio: createCantoneseClip('圖畫配圖畫', { 圖畫: 'tou4 waa2' }),
  },
  {
    id: 'character',
    label: { zhHant: '圖配字', en: 'Picture to word' },
    audio: createCantoneseClip('圖畫配中文字', { 圖畫: 'tou4 waa2' }),
  },
];

/** `audioField` names the clip of a word that a popped bubble speaks. */
export const BUBBLE_VOICES = [
  {
    id: 'cantonese',
    label: { zhHant: '廣東話', en: 'Cantonese' },
    audio: createCantoneseClip('廣東話', { 話: 'waa2' }),
    audioField: 'chineseAudio',
  },
  {
    id: 'english',
    label: { zhHant: '英文', en: 'English' },
    audio: createEnglishClip('English'),
    audioField: 'englishAudio',
  },
];

export const MEMORY_TOY = defineToy({
  id: 'match-cards',
  title: { zhHant: '記憶配對', en: 'Memory Match' },
  routeName: ROUTES.memoryMatch,
  order: 4,
  backdrop: 'backdrop_orchard',
  options: TOY_THEMES,
  speech: {
    menu: createCantoneseClip('一齊玩配對啦！你想玩邊一款呀？'),
    start: createCantoneseClip('揭開兩張卡，搵出一對啦！', { 卡: 'kaat1' }),
    finish: createCantoneseClip('全部都配對好喇！你記性真係好！'),
  },
});

export const BUBBLE_TOY = defineToy({
  id: 'pop-bubbles',
  title: { zhHant: '篤泡泡', en: 'Bubble Pop' },
  titleReadings: { 泡泡: 'pou5 pou5' },
  routeName: ROUTES.bubblePop,
  order: 5,
  backdrop: 'backdrop_coral_reef',
  options: TOY_THEMES,
  speech: {
    menu: createCantoneseClip('一齊篤泡泡啦！你想玩邊一款呀？', {
      泡泡: 'pou5 pou5',
    }),
    start: createCantoneseClip('篤穿啲泡泡，聽吓入面係咩嚟！', {
      泡泡: 'pou5 pou5',
    }),
    finish: createCantoneseClip('嘩！啲泡泡全部篤穿晒喇！', {
      泡泡: 'pou5 pou5',
    }),
  },
});

export const RACING_TOY = defineToy({
  id: 'steer-vehicle',
  title: { zhHant: '開心賽車', en: 'Harbour Race' },
  routeName: ROUTES.racing,
  order: 6,
  backdrop: 'backdrop_promenade',
  options: VEHICLES,
  speech: {
    menu: createCantoneseClip('去海邊賽車啦！你想揸邊架車呀？'),
    start: createCantoneseClip('撳吓條路就開車，左右郁吓執生果啦！'),
    finish: createCantoneseClip('到終點喇！送個獎盃俾你！'),
  },
});

export const ACTION_TOYS = [MEMORY_TOY, BUBBLE_TOY, RACING_TOY];
