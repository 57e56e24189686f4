import { findEnglishWord } from '../../phonics';
import { splitTokens } from './defineStory';

const VOWEL_SOUND_PATTERN = /[aeiouæɑɒɔəɜɪʊʌ]/;

/** A final s, as in "taps", is an ending and does not make a cluster. */
function hasConsonantCluster(graphemes) {
  const stem =
    graphemes.at(-1).letters === 's' ? graphemes.slice(0, -1) : graphemes;
  const isConsonant = grapheme =>
    grapheme && !VOWEL_SOUND_PATTERN.test(grapheme.sound);
  return stem.some(
    (grapheme, index) => isConsonant(grapheme) && isConsonant(stem[index + 1]),
  );
}

/** Returns whether a child who has read `storiesRead` has met every part of `word`. */
export function isDecodable(word, storiesRead) {
  if (storiesRead.some(story => story.trickyWords.includes(word.english))) {
    return true;
  }
  const spellings = storiesRead.flatMap(story => story.spellings);
  const isTaught = ({ letters, sound }) =>
    spellings.some(
      spelling => spelling.letters === letters && spelling.sound === sound,
    );
  const knowsClusters = storiesRead.some(story => story.introducesClusters);
  return (
    word.graphemes.every(isTaught) &&
    (knowsClusters || !hasConsonantCluster(word.graphemes))
  );
}

/** Returns the share, from 0 to 1, of the running words of `story` that are decodable after `storiesRead`. */
export function getDecodableRatio(story, storiesRead) {
  const words = story.pages
    .flatMap(page => splitTokens(page.text))
    .map(findEnglishWord);
  return (
    words.filter(word => isDecodable(word, storiesRead)).length / words.length
  );
}
