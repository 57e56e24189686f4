import { EXCHANGE_COINS_GAME } from './exchangeCoins';
import { PAY_COINS_GAME } from './payCoins';
import { SELECT_TIME_PERIOD_GAME } from './selectTimePeriod';
import { SET_CLOCK_GAME } from './setClock';

export const TIME_AND_MONEY_GAMES = [
  PAY_COINS_GAME,
  SET_CLOCK_GAME,
  EXCHANGE_COINS_GAME,
  SELECT_TIME_PERIOD_GAME,
];
