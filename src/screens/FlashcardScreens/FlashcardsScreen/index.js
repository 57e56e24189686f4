import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionLayout } from '../../../components/shelf/CompletionLayout';
import { ROUTES } from '../../../config/routeNames';
import { findContentItem } from '../../../content/catalog';
import { FLASHCARD_GAME } from '../../../content/flashcards';
import { useHasPremium } from '../../../hooks/useContentStatus';
import { useFocusedCallback } from '../../../hooks/useFocusedCallback';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { useRecordCompletion } from '../../../hooks/useRecordCompletion';
import {
  FIRST_PREMIUM_DECK,
  listDeckCards,
  listWordCards,
} from './cardSequence';
import { DeckView } from './components/DeckView';

/** Shows the deck `contentId`, or the words `wordIds`, which record no completion. */
export function FlashcardsScreen({ navigation, route }) {
  const { contentId, wordIds } = route.params;
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const hasPremium = useHasPremium();
  const recordCompletion = useRecordCompletion();
  const [cardIndex, setCardIndex] = useState(0);
  const deck = findContentItem(contentId);
  const title = getText((deck ?? FLASHCARD_GAME).title);
  const cards = deck
    ? listDeckCards(deck, hasPremium)
    : listWordCards(wordIds, hasPremium);

  const turnCard = step => {
    const nextIndex = cardIndex + step;
    // A deck ends with its own last card, before any locked ones.
    if (step > 0 && nextIndex === deck?.cards.length) {
      recordCompletion(deck.id);
    }
    setCardIndex(nextIndex);
  };

  // The route's guard shows the "ask a grown-up" card in place of this deck.
  const openPremiumDeck = useFocusedCallback(() =>
    navigation.push(ROUTES.flashcards, { contentId: FIRST_PREMIUM_DECK.id }),
  );

  return cardIndex >= cards.length ? (
    <CompletionLayout
      backdrop="backdrop_meadow"
      title={t('flashcards.finished')}
      message={deck && title}
      audio={FLASHCARD_GAME.completionAudio}
      onReplay={() => setCardIndex(0)}
    />
  ) : (
    <DeckView
      title={title}
      titleAudio={deck?.titleAudio}
      cards={cards}
      cardIndex={cardIndex}
      cardCount={(deck?.cards ?? cards).length}
      onTurn={turnCard}
      onLockedPress={openPremiumDeck}
    />
  );
}
