import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { createRowStorage } from './createRowStorage';

const STATE = {
  settings: { volumeLevel: 3 },
  results: { mei: { a: 1 }, kaHo: { b: 2 } },
};

function createEngine(storage) {
  return createRowStorage({
    storage,
    profileSliceNames: ['results'],
    onWriteResult: () => {},
  });
}

async function createSavedEngine(storage) {
  const engine = createEngine(storage);
  engine.enableWrites();
  await engine.setItem('root', STATE);
  return engine;
}

test('saved state is read back whole', async () => {
  const storage = createMemoryStorage();
  await createSavedEngine(storage);

  expect(await createEngine(storage).getItem()).toEqual(STATE);
});

test('a change to one profile writes only that profile’s row', async () => {
  const storage = createMemoryStorage();
  const engine = await createSavedEngine(storage);
  const setMany = jest.spyOn(storage, 'setMany');

  await engine.setItem('root', {
    ...STATE,
    results: { ...STATE.results, mei: { a: 3 } },
  });

  expect(setMany.mock.calls).toEqual([[{ 'state/results/mei': '{"a":3}' }]]);
});

test('nothing is written before writes are enabled', async () => {
  const storage = createMemoryStorage();

  await createEngine(storage).setItem('root', STATE);

  expect(storage.rows.size).toBe(0);
});
