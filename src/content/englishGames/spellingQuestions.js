import { sampleItems } from '../../utils/random';
import { createCantoneseClip } from '../clips';
import { findHandwritingLetter } from '../letters/handwritingLetters';
import { GRAPHEME_CLIPS } from '../phonics';
import { createWordItem } from '../questionParts';
import { getWord } from '../vocabulary';
import { createFallbackPrompt, createSoundItem } from './questionParts';

const VOWELS = [...'aeiou'];
// No k, q or x: they would sound like a c in the word.
const CONSONANTS = [...'bcdfghjlmnprstvwz'];

/** For each part of a word that can be missing: its prompt, and which letter indexes it covers. */
const GAPS = {
  first: {
    prompt: { zhHant: '第一個字母是甚麼？', en: 'Which letter comes first?' },
    speech: '第一個字母唔見咗，幫手放佢落條橋度吖。',
    getIndexes: () => [0],
  },
  middle: {
    prompt: {
      zhHant: '中間的字母是甚麼？',
      en: 'Which letter goes in the middle?',
    },
    speech: '中間個字母唔見咗，幫手放佢落條橋度吖。',
    getIndexes: () => [1],
  },
  last: {
    prompt: { zhHant: '最後的字母是甚麼？', en: 'Which letter comes last?' },
    speech: '最尾個字母唔見咗，幫手放佢落條橋度吖。',
    getIndexes: letters => [letters.length - 1],
  },
  all: {
    prompt: {
      zhHant: '用字母串字，搭好小橋。',
      en: 'Spell the word to build the bridge.',
    },
    speech: '用字母串呢個字，幫兔仔過橋吖。',
    getIndexes: letters => [...letters.keys()],
  },
};

/** A letter that is only part of a grapheme, like the h of sh, says its name and not a sound. */
function getTileAudio(letter, word) {
  const { audio, soundAudio } = findHandwritingLetter(letter);
  const grapheme = word.graphemes.find(({ letters }) =>
    letters.includes(letter),
  );
  if (!grapheme) {
    return soundAudio;
  }
  const isWholeGrapheme = [...grapheme.letters].every(
    other => other === letter,
  );
  return isWholeGrapheme ? GRAPHEME_CLIPS[grapheme.sound] : audio;
}

/** Returns the letters that can mislead without sounding the same as part of `word`. */
function listDistractors(word, gap) {
  const sounds = word.graphemes.map(({ sound }) => sound);
  const candidates =
    { middle: VOWELS, all: [...VOWELS, ...CONSONANTS] }[gap] ?? CONSONANTS;
  return candidates.filter(
    letter =>
      !word.english.includes(letter) &&
      !sounds.includes(findHandwritingLetter(letter).sound),
  );
}

/**
 * Returns a question that is answered by laying letter tiles on the bridge.
 * `gap` is a key of GAPS; `hasModel` prints the missing letters faintly. The
 * answer lists letters and not tile ids, so repeated letters are interchangeable.
 */
export function createSpellingQuestion({
  wordId,
  gap,
  hasModel = false,
  distractorCount,
  random,
}) {
  const word = getWord(wordId);
  const { prompt, speech, getIndexes } = GAPS[gap];
  const letters = [...word.english];
  const gapIndexes = getIndexes(letters);
  const missingLetters = gapIndexes.map(index => letters[index]);
  const distractors = sampleItems(
    listDistractors(word, gap),
    distractorCount,
    random,
  );
  return {
    key: `spell-${wordId}`,
    interaction: 'spellWords',
    backdrop: 'backdrop_stream_valley',
    prompt,
    promptAudio: createCantoneseClip(speech),
    targetAudio: word.englishAudio,
    fallbackPrompt: createFallbackPrompt('串出', 'Spell', word.english),
    choices: [...missingLetters, ...distractors].map((letter, index) => ({
      id: `${letter}${index}`,
      english: letter,
      label: { zhHant: letter, en: letter },
      audio: getTileAudio(letter, word),
    })),
    scene: { wordId, gapIndexes, hasModel },
    answer: { rule: 'equals', value: missingLetters },
    learningItem:
      gap === 'all'
        ? createWordItem(wordId)
        : createSoundItem(findHandwritingLetter(missingLetters[0]).sound),
    successAudio: word.englishAudio,
    celebrationMs: 2200,
  };
}
