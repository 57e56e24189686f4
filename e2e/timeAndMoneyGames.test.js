const {
  CLOCK_CENTER,
} = require('../src/components/interactions/timeAndMoney/SetClock/clockLayout');
const { getPointAtAngle } = require('../src/domain/dial');
const { dragThrough, getCenter, tapTestId } = require('./support/gestures');
const {
  getStageConverter,
  openQuestions,
  playRound,
} = require('./support/player');
const {
  dragCoins,
  dragHands,
  pullLever,
  solveClock,
  solveExchange,
  solveWheel,
} = require('./support/timeAndMoney');

const NUMERAL_RADIUS = 84;

async function tapCoins(page, coins) {
  for (const coin of coins) {
    await tapTestId(page, `coin-${coin}`);
  }
}

test('Corner Shop hands back too much money, then takes small coins', async () => {
  const page = await openQuestions('pay-coins.K2.2', [1]);

  const starCount = await playRound(page, {
    miss: async () => {
      await dragCoins(page, [5, 5]);
      await tapTestId(page, 'confirm');
    },
    solve: async () => {
      await tapCoins(page, [1, 2, 1, 5]);
      await tapTestId(page, 'undo');
      await dragCoins(page, [2]);
      await tapTestId(page, 'confirm');
    },
  });

  expect(starCount).toBe(1);
});

test('Coin Machine gives change by its lever, after a miss', async () => {
  const page = await openQuestions('exchange-coins.K3.1', [0, 1]);

  const starCount = await playRound(page, {
    miss: async () => {
      await dragCoins(page, [5, 2]);
      await pullLever(page);
    },
    solve: solveExchange,
  });

  expect(starCount).toBe(1);
});

test('Clock Tower is set to a half hour by dragging both hands, after a miss', async () => {
  const page = await openQuestions('set-clock.K3.2', [0]);

  const starCount = await playRound(page, {
    miss: async (_, { scene }) => {
      await dragHands(page, scene.startTime, scene.startTime + 60);
      await tapTestId(page, 'confirm');
    },
    solve: (_, { scene, answer }) =>
      solveClock(page, { scene: { startTime: scene.startTime + 60 }, answer }),
  });

  expect(starCount).toBe(1);
});

test('Clock Tower is set by tapping a hand and then a numeral', async () => {
  const page = await openQuestions('set-clock.K3.3', [7]);

  const starCount = await playRound(page, {
    solve: async (_, { answer }) => {
      const convertPoint = await getStageConverter(page);
      const tapDial = (angle, radius) => {
        const { x, y } = convertPoint(
          getPointAtAngle(angle, radius, CLOCK_CENTER),
        );
        return page.touchscreen.tap(x, y);
      };
      await tapDial(Math.floor(answer.value / 60) * 30, NUMERAL_RADIUS);
      await tapDial(0, 60);
      await tapDial((answer.value % 60) * 6, NUMERAL_RADIUS);
      await tapTestId(page, 'confirm');
    },
  });

  expect(starCount).toBe(3);
});

test('Time Wheel turns by a drag and by a tap, with a miss', async () => {
  const page = await openQuestions('select-time-period.N.1', [0, 4]);

  const starCount = await playRound(page, {
    miss: async () => {
      const hub = await getCenter(page, 'wheel');
      const cabin = await getCenter(page, 'cabin-night');
      await dragThrough(page, [cabin, { x: hub.x, y: hub.y - 100 }], 30);
      await tapTestId(page, 'confirm');
    },
    solve: solveWheel,
  });

  expect(starCount).toBe(1);
});
