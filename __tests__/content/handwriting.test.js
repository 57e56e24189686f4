import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import { buildGeometry } from '../../scripts/characters/geometry';
import { hashContent } from '../../scripts/shared/generatedFiles';
import VERIFIED_CHARACTERS from '../../src/assets/verifiedCharacters.json';
import {
  HANDWRITING_CHARACTERS,
  HANDWRITING_GAME,
  findHandwritingCharacter,
  getStrokeData,
} from '../../src/content/characters';
import { THEMES } from '../../src/content/characters/themes';
import {
  GUIDE_LINES,
  HANDWRITING_LETTERS,
  LETTER_GAME,
  getLetterStrokeData,
} from '../../src/content/letters';

const CHARS = HANDWRITING_CHARACTERS.map(({ char }) => char);

describe('characters', () => {
  test('at least 350 distinct characters are taught, with 小 and 少', () => {
    expect(new Set(CHARS).size).toBe(CHARS.length);
    expect(CHARS.length).toBeGreaterThanOrEqual(350);
    expect(CHARS).toEqual(expect.arrayContaining(['小', '少']));
  });

  test('every proposed character has passed verify:characters with its current reading', () => {
    const proposed = THEMES.flatMap(({ rows }) => rows.map(([char]) => char));
    expect(
      proposed.filter(char => !findHandwritingCharacter(char)?.verified),
    ).toEqual([]);
  });

  test('the shipped geometry is the geometry that was verified', () => {
    const changed = CHARS.filter(
      char =>
        hashContent(JSON.stringify(getStrokeData(char))) !==
        VERIFIED_CHARACTERS[char].geometryHash,
    );
    expect(changed).toEqual([]);
  });

  test('the shipped geometry is what build:characters produces', () => {
    expect(CHARS.map(getStrokeData)).toEqual(CHARS.map(buildGeometry));
  });

  test('a character whose form could not be verified is not taught', () => {
    expect(findHandwritingCharacter('花')).toBeUndefined();
  });

  test('sets, and the characters in each, run from fewest strokes to most', () => {
    const { items } = HANDWRITING_GAME;
    expect(items).toEqual(
      sortBy(items, ({ glyphs }) => meanBy(glyphs, 'strokeCount')),
    );
    items.forEach(({ glyphs }) =>
      expect(glyphs).toEqual(sortBy(glyphs, 'strokeCount')),
    );
  });

  test('the free set is the numbers', () => {
    expect(HANDWRITING_GAME.items[0].id).toBe('trace-characters.numbers');
  });

  // In the mainland order of the source these strokes are number 4, 3, 6 and 3.
  test.each([
    ['母', 5, 'horizontal'],
    ['出', 1, 'vertical'],
    ['來', 2, 'vertical'],
    ['快', 2, 'vertical'],
  ])(
    '%s follows Hong Kong order: stroke %i is the long %s',
    (char, number, orientation) => {
      const median = getStrokeData(char).medians[number - 1];
      const [width, height] = [0, 1].map(
        axis => median.at(-1)[axis] - median[0][axis],
      );
      const [along, across] =
        orientation === 'horizontal' ? [width, height] : [height, width];
      expect(along).toBeGreaterThan(600);
      expect(Math.abs(across)).toBeLessThan(150);
    },
  );
});

describe('letters', () => {
  test('each of the 52 forms is in exactly one family', () => {
    expect(
      HANDWRITING_LETTERS.map(({ char }) => char)
        .sort()
        .join(''),
    ).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz');
  });

  test('each example word spells the sound with the letter', () => {
    const mismatched = HANDWRITING_LETTERS.filter(
      ({ char, sound, word }) =>
        !word.graphemes.some(
          grapheme =>
            grapheme.letters.startsWith(char.toLowerCase()) &&
            grapheme.sound === sound,
        ),
    );
    expect(mismatched.map(({ char }) => char)).toEqual([]);
  });

  test.each([
    ['acemnorsuvwxz', 'middle', 'base'],
    ['bdfhklABCDEFGHIJKLMNOPRSTUVWXYZ', 'top', 'base'],
    ['gpqy', 'middle', 'bottom'],
  ])(
    '%s run from the %s line to the %s line',
    (chars, upperLine, lowerLine) => {
      [...chars].forEach(char => {
        const ys = getLetterStrokeData(char)
          .medians.flat()
          .map(([, y]) => y);
        expect(Math.min(...ys)).toBeCloseTo(GUIDE_LINES[upperLine], -1);
        expect(Math.max(...ys)).toBeCloseTo(GUIDE_LINES[lowerLine], -1);
      });
    },
  );
});

test.each([HANDWRITING_GAME, LETTER_GAME])(
  'only the first set of $id is free',
  ({ items }) => {
    expect(items.filter(({ tier }) => tier === 'free')).toEqual([items[0]]);
  },
);
