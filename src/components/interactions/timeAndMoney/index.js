export const TIME_AND_MONEY_INTERACTIONS = {
  exchangeCoins: () => require('./ExchangeCoins').ExchangeCoins,
  payCoins: () => require('./PayCoins').PayCoins,
  selectTimePeriod: () => require('./SelectTimePeriod').SelectTimePeriod,
  setClock: () => require('./SetClock').SetClock,
};
