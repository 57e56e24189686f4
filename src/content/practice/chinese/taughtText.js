import { createCantoneseClip } from '../../clips';
import { createWordItem } from '../../questionParts';
import { WORDS } from '../../vocabulary';
import { drawChinese } from '../drawings';
import { JYUTPING_BY_CHARACTER } from './characterReadings';

export function getJyutping(text) {
  return Array.from(text, character => {
    if (!JYUTPING_BY_CHARACTER[character]) {
      throw new Error(`JYUTPING_BY_CHARACTER has no entry for "${character}"`);
    }
    return JYUTPING_BY_CHARACTER[character];
  }).join(' ');
}

/** Returns the clip that reads `text` as printed. */
export function createReadingClip(text) {
  return createCantoneseClip(text, { [text]: getJyutping(text) });
}

export function drawTaughtText(text) {
  return drawChinese(text, getJyutping(text));
}

/** Returns a choice that shows `text` in Kai. `isHeard` hides the Jyutping, which would spell out the prompt. */
export function createTextChoice(text, { isHeard = false } = {}) {
  return {
    id: text,
    drawing: isHeard ? drawChinese(text) : drawTaughtText(text),
    label: { zhHant: text, en: text },
    audio: createReadingClip(text),
  };
}

/** Returns the learning item of `text`: a character, or the vocabulary word that it spells. */
export function createTextItem(text) {
  return text.length === 1
    ? { type: 'char', id: text }
    : createWordItem(WORDS.find(({ chinese }) => chinese === text).id);
}
