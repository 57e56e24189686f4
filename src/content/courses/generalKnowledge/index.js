import { IDENTIFY_HIDDEN_PICTURE_GAME } from './identifyHiddenPicture';
import { LOCATE_HAZARDS_GAME } from './locateHazards';
import { SELECT_WEATHER_ITEMS_GAME } from './selectWeatherItems';

export const GENERAL_KNOWLEDGE_GAMES = [
  IDENTIFY_HIDDEN_PICTURE_GAME,
  SELECT_WEATHER_ITEMS_GAME,
  LOCATE_HAZARDS_GAME,
];
