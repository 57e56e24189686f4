import { defineStory } from './defineStory';
import { DIM_SUM_WITH_GRANDMA } from './texts/dimSumWithGrandma';
import { FIRST_DAY_AT_SCHOOL } from './texts/firstDayAtSchool';
import { LITTLE_DRAGON_BOATER } from './texts/littleDragonBoater';
import { MY_RED_PACKET } from './texts/myRedPacket';
import { THE_MOON_FOLLOWS_ME_HOME } from './texts/theMoonFollowsMeHome';
import { TYPHOON_DAY } from './texts/typhoonDay';
import { WHERE_IS_DING_DING_GOING } from './texts/whereIsDingDingGoing';
import { WHOSE_UMBRELLA } from './texts/whoseUmbrella';

/** In shelf order. The first story is free. */
export const CHINESE_STORIES = [
  FIRST_DAY_AT_SCHOOL,
  DIM_SUM_WITH_GRANDMA,
  WHERE_IS_DING_DING_GOING,
  TYPHOON_DAY,
  WHOSE_UMBRELLA,
  MY_RED_PACKET,
  LITTLE_DRAGON_BOATER,
  THE_MOON_FOLLOWS_ME_HOME,
].map(defineStory);
