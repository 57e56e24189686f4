import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { createSeededRandom } from '../utils/random';
import {
  closeMismatch,
  createMemoryBoard,
  flipCard,
  layOutCards,
} from './memoryMatch';

const WORDS = [...'abcdefgh'].map(id => ({ id }));
const SMALLEST_PLAY_AREA = { x: 0, y: 0, width: 296, height: 450 };

function createBoard(pairCount = 8, secondFace = 'picture') {
  return createMemoryBoard({
    words: WORDS,
    pairCount,
    secondFace,
    random: createSeededRandom('test'),
  });
}

function flipCards(...cardIds) {
  return cardIds.reduce(
    (board, cardId) =>
      flipCard(
        board,
        board.cards.find(({ id }) => id === cardId),
      ),
    createBoard(),
  );
}

const getOpenIds = board => board.openCards.map(({ id }) => id);

test('each dealt word is on exactly two cards', () => {
  expect(Object.values(countBy(createBoard(3).cards, 'word.id'))).toEqual([
    2, 2, 2,
  ]);
});

test('the character mode deals one picture and one character a pair', () => {
  expect(countBy(createBoard(4, 'character').cards, 'face')).toEqual({
    picture: 4,
    character: 4,
  });
});

test('two cards of one word match', () => {
  expect(flipCards('a-0', 'a-1').matchedWords).toEqual([{ id: 'a' }]);
});

test('a card tapped twice does not match itself', () => {
  expect(flipCards('a-0', 'a-0').matchedWords).toEqual([]);
});

test('a third tap closes a mismatch and opens its own card', () => {
  expect(getOpenIds(flipCards('a-0', 'b-0', 'c-0'))).toEqual(['c-0']);
});

test('a third tap on a mismatched card keeps only that card open', () => {
  expect(getOpenIds(flipCards('a-0', 'b-0', 'b-0'))).toEqual(['b-0']);
});

test('a matched card does not take part in a later turn', () => {
  expect(getOpenIds(flipCards('a-0', 'a-1', 'b-0', 'a-0'))).toEqual(['b-0']);
});

test('closeMismatch closes two open cards', () => {
  expect(getOpenIds(closeMismatch(flipCards('a-0', 'b-0')))).toEqual([]);
});

test('closeMismatch leaves a single open card', () => {
  expect(getOpenIds(closeMismatch(flipCards('a-0')))).toEqual(['a-0']);
});

test.each(range(2, 9))(
  '%i pairs are at least 64 points on the smallest phone',
  pairCount => {
    const [{ width, height }] = layOutCards(SMALLEST_PLAY_AREA, 2 * pairCount);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
  },
);

test('two pairs cover most of a tablet', () => {
  const area = { x: 0, y: 0, width: 784, height: 989 };
  const [{ width, height }] = layOutCards(area, 4);
  expect((4 * width * height) / (area.width * area.height)).toBeGreaterThan(
    0.75,
  );
});

test('no card is alone in its row on a tall phone', () => {
  const frames = layOutCards({ x: 0, y: 0, width: 366, height: 746 }, 16);
  expect(Object.values(countBy(frames, 'y'))).not.toContain(1);
});
