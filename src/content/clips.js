import pickBy from 'lodash/pickBy';

/*
 * A clip names one audio file by what it says. `npm run build:audio` renders
 * every clip that a module of src/content exports or that a question holds.
 */

/**
 * Spoken Cantonese. `readings` maps a substring of `text` to its Jyutping where
 * the dictionary reading would be wrong, for example `{ 長: 'coeng4' }`.
 */
export function createCantoneseClip(text, readings) {
  return { voice: 'cantonese', text, ...(readings && { readings }) };
}

/** Spoken Cantonese, with only those entries of the shared table `readings` that occur in `text`. */
export function createClipWithReadings(text, readings) {
  return createCantoneseClip(
    text,
    readings && pickBy(readings, (_jyutping, word) => text.includes(word)),
  );
}

/** British English. With `ipa`, the audio is synthesised from those phonemes. */
export function createEnglishClip(text, ipa) {
  return { voice: 'english', text, ...(ipa && { ipa }) };
}

/** One English sound with no added schwa, for example 'ʃ'. */
export function createPhonemeClip(ipa) {
  return { voice: 'phoneme', text: ipa };
}

/** A sound effect. `name` is a key of the recipes in scripts/audio/effects/. */
export function createEffectClip(name) {
  return { voice: 'effect', text: name };
}

/** Returns the key of `clip` in the audio manifest. Equal clips share a key. */
export function getClipKey({ voice, text, readings = {}, ipa }) {
  const overrides = Object.entries(readings).map(entry => entry.join('='));
  return [voice, text, ...overrides, ...(ipa ? [ipa] : [])].join('|');
}
