import { DECKS, getCard } from '../../../content/flashcards/cards';

const TRAILING_LOCKED_CARD_COUNT = 2;

/** Holds no word, so that a screen cannot reveal one. */
const LOCKED_CARD = { isLocked: true };

/** The deck that a locked card asks to open. */
export const FIRST_PREMIUM_DECK = DECKS.find(deck => deck.tier === 'premium');

/** Returns the cards of `deck`, followed by locked ones for a free user. */
export function listDeckCards(deck, hasPremium) {
  const lockedCardCount = hasPremium ? 0 : TRAILING_LOCKED_CARD_COUNT;
  return [...deck.cards, ...Array(lockedCardCount).fill(LOCKED_CARD)];
}

/** Returns one card for each of `wordIds`; a premium word's is locked for a free user. */
export function listWordCards(wordIds, hasPremium) {
  return wordIds
    .map(getCard)
    .map(card => (hasPremium || card.tier === 'free' ? card : LOCKED_CARD));
}
