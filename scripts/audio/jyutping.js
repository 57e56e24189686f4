const once = require('lodash/once');
const { customize } = require('to-jyutping');
const { parseSyllable } = require('./cantonese/parseSyllable');
const { READING_CORRECTIONS } = require('./readingCorrections');

const HAN_PATTERN = /\p{Script=Han}/u;
const PAUSE_PATTERN = /[，、。！？：；…—～,.!?:;\s]/u;
const SILENT_PATTERN = /[「」『』《》〈〉（）()“”‘’"'·‧]/u;

const getConverter = once(() => customize(READING_CORRECTIONS));

/** Sets the `syllable` of each token that an occurrence of `substring` covers. */
function applyReading(tokens, substring, jyutping) {
  const characters = [...substring];
  const syllables = jyutping.split(/[^a-z\d]+/i).filter(Boolean);
  const hanCount = characters.filter(item => HAN_PATTERN.test(item)).length;
  if (syllables.length !== hanCount) {
    throw new Error(
      `Reading "${jyutping}" has ${syllables.length} syllables, but "${substring}" has ${hanCount} Chinese characters`,
    );
  }
  tokens.forEach((_, start) => {
    const span = tokens.slice(start, start + characters.length);
    if (span.map(token => token.character).join('') === substring) {
      span
        .filter(token => HAN_PATTERN.test(token.character))
        .forEach((token, index) => {
          token.syllable = syllables[index];
        });
    }
  });
}

/** The dictionary reads 呢 as the final particle unless it knows the next word; within a phrase it means "this". */
function correctDemonstratives(tokens) {
  tokens.forEach((token, index) => {
    if (token.character === '呢' && tokens[index + 1]?.syllable) {
      token.syllable = 'ni1';
    }
  });
}

function validateToken({ character, syllable }) {
  if (HAN_PATTERN.test(character) && syllable) {
    parseSyllable(syllable);
  } else if (
    !PAUSE_PATTERN.test(character) &&
    !SILENT_PATTERN.test(character)
  ) {
    throw new Error(`Character "${character}" has no Cantonese reading`);
  }
}

/**
 * Returns `{ character, syllable }` for each character of a Cantonese clip;
 * `syllable` is null for punctuation. The clip's `readings` take precedence, a longer
 * one over a shorter one. Throws on a character or reading that cannot be spoken.
 */
function getReadingTokens({ text, readings = {} }) {
  const tokens = getConverter()
    .getJyutpingList(text)
    .map(([character, syllable]) => ({ character, syllable }));
  correctDemonstratives(tokens);
  Object.entries(readings)
    .sort(([first], [second]) => first.length - second.length)
    .forEach(([substring, jyutping]) =>
      applyReading(tokens, substring, jyutping),
    );
  tokens.forEach(validateToken);
  if (!tokens.some(token => token.syllable)) {
    throw new Error(`Text "${text}" has no Chinese character`);
  }
  return tokens;
}

/** Returns the syllables of a Cantonese clip as one array per phrase between pauses. */
function getJyutpingPhrases(clip) {
  const phrases = [[]];
  for (const { character, syllable } of getReadingTokens(clip)) {
    if (syllable) {
      phrases.at(-1).push(syllable);
    } else if (PAUSE_PATTERN.test(character)) {
      phrases.push([]);
    }
  }
  return phrases.filter(phrase => phrase.length > 0);
}

/** Returns the space-separated Jyutping of a Cantonese clip, one syllable per Chinese character. */
function getSpokenJyutping(clip) {
  return getJyutpingPhrases(clip).flat().join(' ');
}

module.exports = { getJyutpingPhrases, getReadingTokens, getSpokenJyutping };
