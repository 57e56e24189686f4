const { tapTestId, waitForTestId } = require('./support/gestures');
const {
  dragRemedies,
  markSpots,
  solveOuting,
  solveRemedies,
  solveSearch,
} = require('./support/knowledge');
const { openQuestions, playRound } = require('./support/player');

const getWrongIds = ({ choices, answer }) =>
  choices.map(({ id }) => id).filter(id => !answer.value.includes(id));

test('Ready to Go puts a wrong item on Dino, takes it off, and then dresses him', async () => {
  const page = await openQuestions('select-weather-items.K1.3', [0, 1]);

  const starCount = await playRound(page, {
    miss: async (_, question) => {
      const [wrongId] = getWrongIds(question);
      await tapTestId(page, `piece-${wrongId}`);
      await waitForTestId(page, `worn-${wrongId}`);
      await tapTestId(page, 'confirm');
      await page.getByTestId(`worn-${wrongId}`).waitFor({ state: 'detached' });
    },
    solve: solveOuting,
  });

  expect(starCount).toBe(1);
});

test('Safety Detective finds the dangers after marking safe spots', async () => {
  const page = await openQuestions('locate-hazards.K2.3', [0]);

  const starCount = await playRound(page, {
    miss: async (_, question) => {
      await markSpots(page, getWrongIds(question));
      await tapTestId(page, 'confirm');
    },
    solve: solveSearch,
  });

  expect(starCount).toBe(1);
});

test('Safety Detective matches the remedies after mixing them up', async () => {
  const page = await openQuestions('locate-hazards.K3.3', [0]);

  const starCount = await playRound(page, {
    miss: async (_, { answer }) => {
      const spotIds = Object.values(answer.value).reverse();
      const pairs = Object.keys(answer.value).map((id, index) => [
        id,
        spotIds[index],
      ]);
      await dragRemedies(page, Object.fromEntries(pairs));
      await tapTestId(page, 'confirm');
    },
    solve: solveRemedies,
  });

  expect(starCount).toBe(1);
});
