const { openApp } = require('./support/browser');
const { fishing, slotGame } = require('./support/chineseGames');
const { tapTestId } = require('./support/gestures');
const {
  createQuestionQuery,
  playRound,
  revealQuestion,
} = require('./support/player');

test.each([
  ['recognise-characters.K3.1', fishing],
  ['compose-characters.N.1', slotGame],
  ['compose-characters.K3.3', slotGame],
  ['compose-words.K3.2', slotGame],
])('%s is completed after a miss', async (contentId, gestures) => {
  const page = await openApp({ query: createQuestionQuery(contentId) });
  expect(await playRound(page, gestures)).toBe(1);
});

test('a fish shows its Jyutping only once it is caught', async () => {
  const page = await openApp({
    query: createQuestionQuery('recognise-characters.N.1'),
  });
  const question = await revealQuestion(page);
  expect(await page.getByText('saan1').count()).toBe(0);

  await fishing.solve(page, question);
  expect(await page.getByTestId('jyutping').textContent()).toBe('saan1');
});

test('tapping a loaded wagon returns its tile to the tray', async () => {
  const page = await openApp({
    query: createQuestionQuery('compose-words.K2.1'),
  });
  await revealQuestion(page);
  const tile = page.getByTestId('piece-球');
  await tile.tap();
  await tile.waitFor({ state: 'detached' });

  await tapTestId(page, 'slot-0');
  await tile.waitFor();
  expect(await page.getByTestId('slot-0').textContent()).toBe('?');
});
