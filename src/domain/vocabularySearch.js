import { standardizeChinese } from '../content/schoolWords/characterVariants';
import { findWordByEnglish } from '../content/schoolWords/wordLookup';
import { WORDS } from '../content/vocabulary';

function normalizeText(text) {
  return standardizeChinese(text.normalize('NFKC')).trim().toLowerCase();
}

/**
 * Returns the words whose Chinese, spoken form or English contains `query`, in
 * any topic. With a blank `query` it returns the words of the picker `topic`.
 */
export function searchVocabulary({ query, topic: { wordTopics } }) {
  const searchText = normalizeText(query);
  if (searchText === '') {
    return WORDS.filter(word => wordTopics?.includes(word.topic) ?? true);
  }
  const inflectedWord = findWordByEnglish(searchText);
  return WORDS.filter(
    word =>
      word === inflectedWord ||
      [word.chinese, word.spoken, word.english].some(text =>
        normalizeText(text).includes(searchText),
      ),
  );
}
