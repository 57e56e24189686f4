import { ACTIONS_DECK } from './actions';
import { ANIMALS_DECK } from './animals';
import { BODY_DECK } from './body';
import { CLOTHES_DECK } from './clothes';
import { COLOURS_SHAPES_DECK } from './coloursShapes';
import { FAMILY_DECK } from './family';
import { FEELINGS_DECK } from './feelings';
import { FESTIVALS_DECK } from './festivals';
import { FOOD_DECK } from './food';
import { FRUIT_DECK } from './fruit';
import { HOME_DECK } from './home';
import { MORE_ANIMALS_DECK } from './moreAnimals';
import { NATURE_DECK } from './nature';
import { SCHOOL_DECK } from './school';
import { TOYS_DECK } from './toys';
import { TRANSPORT_DECK } from './transport';
import { WEATHER_DECK } from './weather';
import { WORKERS_DECK } from './workers';

/** In the order shown, the free decks first. */
export const DECK_SOURCES = [
  FAMILY_DECK,
  ANIMALS_DECK,
  BODY_DECK,
  FRUIT_DECK,
  FOOD_DECK,
  CLOTHES_DECK,
  HOME_DECK,
  SCHOOL_DECK,
  TRANSPORT_DECK,
  WEATHER_DECK,
  ACTIONS_DECK,
  FEELINGS_DECK,
  MORE_ANIMALS_DECK,
  COLOURS_SHAPES_DECK,
  TOYS_DECK,
  NATURE_DECK,
  WORKERS_DECK,
  FESTIVALS_DECK,
];
