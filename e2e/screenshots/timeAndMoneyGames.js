const {
  createPressAction,
  defineQuestionScreenshot,
} = require('../support/gameScreenshots');
const {
  dragRightCoins,
  solveClock,
  solveExchange,
  solvePayment,
  solveWheel,
  tapCabin,
} = require('../support/timeAndMoney');

const tapRightCabin = (page, { answer }) => tapCabin(page, answer.value);

module.exports = [
  ['shop-N', 'pay-coins.N.3'],
  ['shop-K3', 'pay-coins.K3.3', dragRightCoins],
  ['shop-success', 'pay-coins.K2.2', solvePayment],
  ['machine-N', 'exchange-coins.N.2'],
  ['machine-K1', 'exchange-coins.K1.1'],
  ['machine-K3', 'exchange-coins.K3.1', dragRightCoins],
  ['machine-success', 'exchange-coins.K2.2', solveExchange],
  ['clock-N', 'set-clock.N.2'],
  ['clock-K2', 'set-clock.K2.1'],
  ['clock-K2-pressed', 'set-clock.K2.1', createPressAction('clock', 90)],
  ['clock-K3', 'set-clock.K3.3'],
  ['clock-success', 'set-clock.K3.2', solveClock],
  ['wheel-N', 'select-time-period.N.1'],
  [
    'wheel-K2-pressed',
    'select-time-period.K2.1',
    createPressAction('wheel', 90),
  ],
  ['wheel-K3', 'select-time-period.K3.2', tapRightCabin],
  ['wheel-success', 'select-time-period.K3.1', solveWheel],
].map(([name, contentId, act]) =>
  defineQuestionScreenshot(`time-money-${name}`, contentId, act),
);
