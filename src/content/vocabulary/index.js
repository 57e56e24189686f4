import keyBy from 'lodash/keyBy';
import { ACTIONS_WORDS } from './actions';
import { ANIMALS_WORDS } from './animals';
import { BODY_WORDS } from './body';
import { CLOTHES_WORDS } from './clothes';
import { COLOURS_WORDS } from './colours';
import { EQUIPMENT_WORDS } from './equipment';
import { FAMILY_WORDS } from './family';
import { FEELINGS_WORDS } from './feelings';
import { FESTIVALS_WORDS } from './festivals';
import { FOOD_WORDS } from './food';
import { FRUIT_WORDS } from './fruit';
import { HOME_WORDS } from './home';
import { LANDMARKS_WORDS } from './landmarks';
import { NATURE_WORDS } from './nature';
import { NUMBERS_WORDS } from './numbers';
import { PAIR_WORDS } from './pairWords';
import { PHONICS_WORDS } from './phonics';
import { COMPOUNDS_WORDS } from './compounds';
import { RECYCLING_WORDS } from './recycling';
import { SCHOOL_WORDS } from './school';
import { SHAPES_WORDS } from './shapes';
import { TOYS_WORDS } from './toys';
import { TRANSPORT_WORDS } from './transport';
import { WEATHER_WORDS } from './weather';
import { WORKERS_WORDS } from './workers';

export const WORDS = [
  ...ANIMALS_WORDS,
  ...FRUIT_WORDS,
  ...FOOD_WORDS,
  ...CLOTHES_WORDS,
  ...FESTIVALS_WORDS,
  ...TOYS_WORDS,
  ...RECYCLING_WORDS,
  ...HOME_WORDS,
  ...SCHOOL_WORDS,
  ...TRANSPORT_WORDS,
  ...LANDMARKS_WORDS,
  ...WEATHER_WORDS,
  ...NATURE_WORDS,
  ...COLOURS_WORDS,
  ...SHAPES_WORDS,
  ...NUMBERS_WORDS,
  ...WORKERS_WORDS,
  ...EQUIPMENT_WORDS,
  ...FAMILY_WORDS,
  ...ACTIONS_WORDS,
  ...FEELINGS_WORDS,
  ...BODY_WORDS,
  ...COMPOUNDS_WORDS,
  ...PHONICS_WORDS,
  ...PAIR_WORDS,
];

const WORDS_BY_ID = keyBy(WORDS, 'id');

export function getWord(id) {
  if (!WORDS_BY_ID[id]) {
    throw new Error(`Unknown vocabulary word id "${id}"`);
  }
  return WORDS_BY_ID[id];
}

/** Returns the word for the integer `value`, from 0 to 20. */
export function getNumberWord(value) {
  return NUMBERS_WORDS.find(word => word.value === value);
}
