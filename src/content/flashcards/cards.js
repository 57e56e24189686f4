import keyBy from 'lodash/keyBy';
import { getWord } from '../vocabulary';
import { DECK_SOURCES } from './decks';
import { defineDeck } from './defineDeck';

export const DECKS = DECK_SOURCES.map(defineDeck);

const CARDS = DECKS.flatMap(deck => deck.cards);
const CARDS_BY_WORD_ID = keyBy(CARDS, card => card.word.id);

/** Returns `{ word, tier, example }`. A word of no deck is premium and has no `example`. */
export function getCard(wordId) {
  return CARDS_BY_WORD_ID[wordId] ?? { word: getWord(wordId), tier: 'premium' };
}

/** Returns 'free' if a free deck has the word with `wordId`, otherwise 'premium'. */
export function getWordTier(wordId) {
  return getCard(wordId).tier;
}

/** Returns every card of every deck, in the shape of the content export. */
export function getFlashcards() {
  return CARDS.map(({ word, tier }) => ({
    text: word.chinese,
    jyutping: word.jyutping,
    audio: word.chineseAudio,
    illustration: word.illustration,
    tier,
  }));
}
