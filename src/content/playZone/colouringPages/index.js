import { BAUHINIA_PAGE } from './bauhinia';
import { DIM_SUM_PAGE } from './dimSum';
import { DOLPHIN_PAGE } from './dolphin';
import { DRAGON_BOAT_PAGE } from './dragonBoat';
import { FERRY_PAGE } from './ferry';
import { JUNK_PAGE } from './junk';
import { LANTERNS_PAGE } from './lanterns';
import { LION_DANCE_PAGE } from './lionDance';
import { PANDA_PAGE } from './panda';
import { TAXI_PAGE } from './taxi';
import { TEA_TIME_PAGE } from './teaTime';
import { TRAM_PAGE } from './tram';

/**
 * A page's `shapes` are painted in order on a square of 300 units. One with an
 * `id` is a region to fill; stored colours refer to that id. The others have a
 * `style`: 'line', 'ink' (solid), 'paper' (outlined white) or 'glint' (plain
 * white). A `path` uses only the absolute commands M, L, C and Z.
 */
export const COLOURING_PAGES = [
  TRAM_PAGE,
  FERRY_PAGE,
  JUNK_PAGE,
  DIM_SUM_PAGE,
  TEA_TIME_PAGE,
  LION_DANCE_PAGE,
  DRAGON_BOAT_PAGE,
  LANTERNS_PAGE,
  PANDA_PAGE,
  DOLPHIN_PAGE,
  TAXI_PAGE,
  BAUHINIA_PAGE,
];
