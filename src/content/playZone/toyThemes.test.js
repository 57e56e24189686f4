import { MAXIMUM_PAIR_COUNT } from '../../domain/memoryMatch';
import { TOY_THEMES } from './toyThemes';

describe.each(TOY_THEMES)('the theme $id', ({ words }) => {
  test('has enough distinct words for the largest board', () => {
    expect(
      new Set(words.map(({ chinese }) => chinese)).size,
    ).toBeGreaterThanOrEqual(MAXIMUM_PAIR_COUNT);
  });

  test('has no word too long for a card', () => {
    expect(words.filter(({ chinese }) => chinese.length > 2)).toEqual([]);
  });
});
