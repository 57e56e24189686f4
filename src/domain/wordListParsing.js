import uniqBy from 'lodash/uniqBy';
import { findHandwritingCharacter } from '../content/characters';
import { standardizeChinese } from '../content/schoolWords/characterVariants';
import {
  findWordByChinese,
  findWordByEnglish,
} from '../content/schoolWords/wordLookup';
import { removeListMarkers } from './listMarkers';

const CHINESE_RUN = /([\u3400-\u9FFF\u{20000}-\u{3FFFF}]+)/u;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200D\uFEFF]/g;
// Words joined by single spaces. Digits and all other punctuation separate phrases.
const PHRASE = /\p{L}+(?:[ '-]\p{L}+)*/gu;

const LONGEST_CHINESE_WORD = 5;
const LONGEST_ENGLISH_PHRASE = 3;
/** An unknown run shorter than this is one word, such as 河馬 or 火車頭, and not several. */
const SHORTEST_DIVISIBLE_RUN = 4;

/**
 * Returns the entry for `word`, a vocabulary word, in `subject`: 'chinese' or
 * 'english'. Entries with the same `key` are duplicates.
 */
export function createKnownEntry(word, subject) {
  const text = word[subject];
  return { key: text.toLowerCase(), text, subject, word };
}

function createEntry(text, subject) {
  const findWord =
    subject === 'chinese' ? findWordByChinese : findWordByEnglish;
  const word = findWord(text);
  if (!word) {
    return { key: standardizeChinese(text).toLowerCase(), text, subject };
  }
  const entry = createKnownEntry(word, subject);
  // 面 is the spoken form of 臉, but a school that lists 面 wants that character written.
  return findHandwritingCharacter(text) ? { ...entry, text } : entry;
}

/**
 * Divides `tokens` into groups, from the left. Each is the longest run of up to
 * `maximumLength` tokens that `isWord` accepts, or else a single token.
 */
function groupTokens(tokens, maximumLength, isWord) {
  const groups = [];
  for (let start = 0; start < tokens.length; start += groups.at(-1).length) {
    let group = tokens.slice(start, start + maximumLength);
    while (group.length > 1 && !isWord(group)) {
      group = group.slice(0, -1);
    }
    groups.push(group);
  }
  return groups;
}

/** Adjacent single characters are separate words only if each is known, so 手術 stays whole. */
function joinUnknownCharacters(groups) {
  const segments = [];
  for (const group of groups) {
    if (group.length === 1 && segments.at(-1)?.isLoose) {
      segments.at(-1).characters.push(...group);
    } else {
      segments.push({ characters: [...group], isLoose: group.length === 1 });
    }
  }
  return segments.flatMap(({ characters, isLoose }) =>
    isLoose && characters.every(findWordByChinese)
      ? characters
      : [characters.join('')],
  );
}

function splitChineseRun(run) {
  const characters = Array.from(run);
  if (characters.length < SHORTEST_DIVISIBLE_RUN) {
    return [run];
  }
  const texts = joinUnknownCharacters(
    groupTokens(characters, LONGEST_CHINESE_WORD, group =>
      findWordByChinese(group.join('')),
    ),
  );
  // 公共汽車 is one unknown word, not an unknown word and 汽車.
  const isOneWord =
    characters.length === SHORTEST_DIVISIBLE_RUN &&
    !texts.every(findWordByChinese);
  return isOneWord ? [run] : texts;
}

/** Between spaces, "ice cream" is one word, but "star fish" is two, since both are known. */
function isEnglishCompound(tokens) {
  const word = findWordByEnglish(tokens.join(' '));
  return (
    word && (/[ -]/.test(word.english) || !tokens.every(findWordByEnglish))
  );
}

function splitEnglishPhrase(phrase) {
  return groupTokens(
    phrase.split(' '),
    LONGEST_ENGLISH_PHRASE,
    isEnglishCompound,
  ).map(tokens => tokens.join(' '));
}

function parseEnglish(text) {
  const phrases = text.match(PHRASE) ?? [];
  // In a punctuated list such as "pen, school bag", each phrase may be one word.
  const isOneWord = phrase => phrases.length > 1 && findWordByEnglish(phrase);
  return phrases
    .flatMap(phrase =>
      isOneWord(phrase) ? phrase : splitEnglishPhrase(phrase),
    )
    .map(spelling => createEntry(spelling, 'english'));
}

function parseChinese(run) {
  return splitChineseRun(run).map(text => createEntry(text, 'chinese'));
}

/**
 * Returns the distinct words of typed or pasted `text`, in order, as entries of
 * `{ key, text, subject, word? }`. An entry has `word` if the vocabulary has it,
 * and then its `text` is the vocabulary's spelling, except for a handwriting character.
 */
export function parseWordList(text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/’/g, "'");
  // Splitting on a capturing group puts the Chinese runs at the odd indexes.
  const entries = removeListMarkers(normalizedText)
    .split(CHINESE_RUN)
    .flatMap((part, index) =>
      index % 2 === 1 ? parseChinese(part) : parseEnglish(part),
    );
  return uniqBy(entries, 'key');
}

/** Returns the entry of one stored `text`, without dividing it. */
export function parseStoredWord(text) {
  return createEntry(text, CHINESE_RUN.test(text) ? 'chinese' : 'english');
}

/** Returns editable text for `entries`: a line of Chinese, then a line of English. */
export function formatWordList(entries) {
  return [
    ['chinese', '，'],
    ['english', ', '],
  ]
    .map(([subject, separator]) =>
      entries
        .filter(entry => entry.subject === subject)
        .map(entry => entry.text)
        .join(separator),
    )
    .filter(Boolean)
    .join('\n');
}
