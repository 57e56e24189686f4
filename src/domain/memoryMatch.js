import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { layOutGrid } from '../utils/frames';
import { sampleItems, shuffleItems } from '../utils/random';

export const MINIMUM_PAIR_COUNT = 2;
export const MAXIMUM_PAIR_COUNT = 8;
export const PAIR_COUNT_BY_CLASS = { N: 2, K1: 3, K2: 6, K3: 8 };

const MAXIMUM_COLUMN_COUNT = 4;
const CARD_ASPECT_RATIO = 1.45;
const GAP_WIDTH_RATIO = 0.025;
const MAXIMUM_CARD_WIDTH = 350;

/** Deals `pairCount` of `words` twice: as a picture, and with the face `secondFace`. */
export function createMemoryBoard({ words, pairCount, secondFace, random }) {
  const cards = sampleItems(words, pairCount, random).flatMap(word =>
    ['picture', secondFace].map((face, index) => ({
      id: `${word.id}-${index}`,
      word,
      face,
    })),
  );
  return {
    cards: shuffleItems(cards, random),
    openCards: [],
    matchedWords: [],
    lastFlip: null,
  };
}

/**
 * Turns `card` face up. With a mismatched pair still open, that pair closes
 * and `card` starts the next turn, so that no tap is lost.
 */
export function flipCard(board, card) {
  const openCards = board.openCards.length === 2 ? [] : board.openCards;
  const lastFlip = { card, isMatch: false };
  if (board.matchedWords.includes(card.word) || openCards.includes(card)) {
    return { ...board, lastFlip };
  }
  if (openCards[0]?.word === card.word) {
    return {
      ...board,
      openCards: [],
      matchedWords: [...board.matchedWords, card.word],
      lastFlip: { card, isMatch: true },
    };
  }
  return { ...board, openCards: [...openCards, card], lastFlip };
}

export function closeMismatch(board) {
  return board.openCards.length === 2 ? { ...board, openCards: [] } : board;
}

/** Returns the frames of `count` cards in `area`, as large as they fit with no card alone in its row. */
export function layOutCards(area, count) {
  const columnCounts = range(2, MAXIMUM_COLUMN_COUNT + 1).filter(
    columnCount => count % columnCount !== 1,
  );
  const grids = columnCounts.map(columnCount => {
    const grid = {
      area,
      count,
      columnCount,
      gap: area.width * GAP_WIDTH_RATIO,
    };
    const [cell] = layOutGrid(grid);
    const width = Math.min(cell.width, cell.height, MAXIMUM_CARD_WIDTH);
    return layOutGrid({
      ...grid,
      maximumWidth: width,
      maximumHeight: width * CARD_ASPECT_RATIO,
    });
  });
  return maxBy(grids, ([{ width, height }]) => width * height);
}
