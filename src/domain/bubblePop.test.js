import range from 'lodash/range';
import { createSeededRandom } from '../utils/random';
import {
  BUBBLE_SLOT_COUNT,
  createBubbleRound,
  getBubblePosition,
  getBubbleSize,
  popBubble,
  refillSlot,
} from './bubblePop';

const FIELD = { width: 296, height: 450 };
const SIZE = getBubbleSize(FIELD);
const ROUND = createBubbleRound([...'abcdefghij'], createSeededRandom('test'));

const listPositions = cycle =>
  range(BUBBLE_SLOT_COUNT).map(index => getBubblePosition(index, cycle, FIELD));

test('each word of a round comes twice', () => {
  const words = [...ROUND.slots, ...ROUND.queue].map(({ word }) => word);
  expect(words.sort()).toEqual([...ROUND.words, ...ROUND.words].sort());
});

test('a bubble popped twice counts once', () => {
  expect(popBubble(popBubble(ROUND, 2), 2).poppedCount).toBe(1);
});

test('a refilled slot takes the next bubble of the queue', () => {
  expect(refillSlot(popBubble(ROUND, 2), 2).slots[2]).toBe(ROUND.queue[0]);
});

test('a slot stays empty once the queue is', () => {
  expect(refillSlot({ ...ROUND, queue: [] }, 2).slots[2]).toBeNull();
});

test('a bubble rises', () => {
  expect(getBubblePosition(4, 0.1, FIELD).y).toBeLessThan(
    getBubblePosition(4, 0, FIELD).y,
  );
});

test('a missed bubble is back after one cycle', () => {
  const { x, y } = getBubblePosition(1, 0.25, FIELD);
  expect(getBubblePosition(1, 1.25, FIELD)).toMatchObject({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('every bubble is wholly in the field at cycle 0', () => {
  const outside = listPositions(0).filter(
    ({ y }) => y < -0.01 || y + SIZE > FIELD.height + 0.01,
  );
  expect(outside).toEqual([]);
});

test('no bubble is drawn above the field, where the Back button is', () => {
  const topEdges = range(0, 1, 0.01)
    .flatMap(listPositions)
    .filter(({ scale }) => SIZE * scale >= 1)
    .map(({ y, scale }) => y + (SIZE * (1 - scale)) / 2);
  expect(Math.min(...topEdges)).toBeGreaterThan(-0.01);
});

test('bubbles never overlap', () => {
  const distances = range(0, 1, 0.02).flatMap(cycle =>
    listPositions(cycle).flatMap((first, index, positions) =>
      positions
        .slice(index + 1)
        .map(({ x, y }) => Math.hypot(x - first.x, y - first.y)),
    ),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(SIZE);
});
