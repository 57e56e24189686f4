import keyBy from 'lodash/keyBy';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import { STROKE_LOADERS } from '../../assets/strokeManifest';
import VERIFIED_CHARACTERS from '../../assets/verifiedCharacters.json';
import { createCantoneseClip } from '../clips';
import { THEMES } from './themes';

export const HANDWRITING_GAME_ID = 'trace-characters';

function createCharacter([char, jyutping, english, illustration], themeId) {
  const verification = VERIFIED_CHARACTERS[char];
  return {
    char,
    jyutping,
    english,
    illustration,
    audio: createCantoneseClip(char, { [char]: jyutping }),
    themeId,
    contentId: `${HANDWRITING_GAME_ID}.${themeId}`,
    edbId: verification?.edbId,
    strokeCount: verification?.strokeCount,
    verified: verification?.jyutping === jyutping,
  };
}

function createCharacterSet({ rows, ...theme }) {
  const characters = rows
    .map(row => createCharacter(row, theme.id))
    .filter(character => character.verified);
  return { ...theme, glyphs: sortBy(characters, 'strokeCount') };
}

/** The themes with their verified characters as `glyphs`, fewest strokes first. */
export const CHARACTER_SETS = sortBy(THEMES.map(createCharacterSet), set =>
  meanBy(set.glyphs, 'strokeCount'),
);

export const HANDWRITING_CHARACTERS = CHARACTER_SETS.flatMap(set => set.glyphs);

const CHARACTERS_BY_CHAR = keyBy(HANDWRITING_CHARACTERS, 'char');

/** Returns the record of `char`, or undefined if the app does not teach writing it. */
export function findHandwritingCharacter(char) {
  return CHARACTERS_BY_CHAR[char];
}

/**
 * Returns `{ strokes, medians }` of a handwriting character: the outline (SVG path
 * data) and the centre line of each stroke in Hong Kong order, in a 1024 box with
 * y down. The first call for a theme loads its file.
 */
export function getStrokeData(char) {
  const character = findHandwritingCharacter(char);
  if (!character) {
    throw new Error(`"${char}" is not a handwriting character`);
  }
  return STROKE_LOADERS[character.themeId]().characters[char];
}
