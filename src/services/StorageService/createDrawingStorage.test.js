import range from 'lodash/range';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { MAXIMUM_POINT_COUNT } from '../../domain/drawing';
import { MARKS_PER_ROW, createDrawingStorage } from './createDrawingStorage';

const ADDRESS = { profileId: 'mei', drawingId: 1 };
const RETRY_DELAY_MS = 5000;

const createMarks = (markCount, pointCount = 1) =>
  range(markCount).map(index => ({
    colorId: 'lightGreen',
    width: 26,
    points: range(pointCount).map(x => [x, index % 1000]),
  }));

function createSubject() {
  const options = {
    storage: createMemoryStorage(),
    onFailure: jest.fn(),
    onRecovery: jest.fn(),
  };
  const drawings = createDrawingStorage(options);
  const addMarks = async (marks, address = ADDRESS) => {
    for (const index of range(marks.length)) {
      await drawings.writeChange(address, marks.slice(0, index + 1), index);
    }
  };
  const failOnce = methodName =>
    jest
      .spyOn(options.storage, methodName)
      .mockRejectedValueOnce(new Error('Storage failed'));
  return {
    ...options,
    drawings,
    addMarks,
    failOnce,
    reopen: () => createDrawingStorage(options),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('marks are read back in order across more than ten rows', async () => {
  const { addMarks, reopen } = createSubject();
  const marks = createMarks(12 * MARKS_PER_ROW + 3);

  await addMarks(marks);

  expect(await reopen().readMarks(ADDRESS)).toEqual(marks);
});

test('the 2,000th of the longest strokes writes one row of under 31 KB', async () => {
  const { drawings, storage } = createSubject();

  await drawings.writeChange(
    ADDRESS,
    createMarks(2000, MAXIMUM_POINT_COUNT),
    1999,
  );

  expect(storage.rows.size).toBe(1);
  expect([...storage.rows.values()][0].length).toBeLessThan(31_000);
});

test('undoing the only mark removes the drawing', async () => {
  const { addMarks, drawings } = createSubject();
  await addMarks(createMarks(1));

  await drawings.writeChange(ADDRESS, [], 0);

  expect(await drawings.listDrawingIds('mei')).toEqual([]);
});

test('removing drawing 1 leaves drawing 10', async () => {
  const { addMarks, drawings } = createSubject();
  for (const drawingId of [1, 2, 10]) {
    await addMarks(createMarks(1), { ...ADDRESS, drawingId });
  }

  await drawings.removeDrawing(ADDRESS);

  expect(await drawings.listDrawingIds('mei')).toEqual([10, 2]);
});

test('a profile’s 2,400 rows are removed within SQLite’s limit of 999 keys', async () => {
  const { drawings, storage } = createSubject();
  range(2400).forEach(index =>
    storage.rows.set(`drawings/mei/1/${index}`, 'red,26,0a1'),
  );
  const removeMany = jest.spyOn(storage, 'removeMany');

  await drawings.removeProfileDrawings('mei');

  expect(storage.rows.size).toBe(0);
  expect(removeMany.mock.calls.filter(([keys]) => keys.length > 999)).toEqual(
    [],
  );
});

test('a drawing with a missing row is refused', async () => {
  const { addMarks, drawings, storage } = createSubject();
  await addMarks(createMarks(3 * MARKS_PER_ROW));
  storage.rows.delete('drawings/mei/1/1');

  await expect(drawings.readMarks(ADDRESS)).rejects.toThrow();
});

test('the marks of a failed write can still be read', async () => {
  const { addMarks, drawings, failOnce } = createSubject();
  failOnce('setMany');

  await addMarks(createMarks(1));

  expect(await drawings.readMarks(ADDRESS)).toEqual(createMarks(1));
});

test('a failed write is retried without another change', async () => {
  const { addMarks, failOnce, onRecovery, reopen } = createSubject();
  failOnce('setMany');
  await addMarks(createMarks(1));

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(await reopen().readMarks(ADDRESS)).toEqual(createMarks(1));
  expect(onRecovery).toHaveBeenCalledTimes(1);
});

test('a failed removal does not later remove a new drawing with the same id', async () => {
  const { addMarks, drawings, failOnce, reopen } = createSubject();
  await addMarks(createMarks(2 * MARKS_PER_ROW));
  failOnce('removeMany');
  await drawings.removeDrawing(ADDRESS);

  await addMarks(createMarks(2));
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(await reopen().readMarks(ADDRESS)).toEqual(createMarks(2));
});
