import { useTranslation } from 'react-i18next';
import { ShelfLayout } from '../../../components/shelf/ShelfLayout';
import { FLASHCARD_GAME } from '../../../content/flashcards';

export function FlashcardDecksScreen() {
  const { t } = useTranslation();
  return (
    <ShelfLayout
      testID="flashcard-decks"
      game={FLASHCARD_GAME}
      backdrop="backdrop_meadow"
      getTileProps={deck => ({
        caption: t('flashcards.cardCount', { total: deck.cards.length }),
      })}
    />
  );
}
