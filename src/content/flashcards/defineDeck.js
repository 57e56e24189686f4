import { ROUTES } from '../../config/routeNames';
import { createCantoneseClip } from '../clips';
import { getWord } from '../vocabulary';

function createCard([wordId, text, translation, readings], tier) {
  const word = getWord(wordId);
  // The taught word sounds the same in the sentence as it does alone.
  const audio = createCantoneseClip(text, {
    [word.chinese]: word.jyutping,
    ...readings,
  });
  return { word, tier, example: { text, translation, audio } };
}

/**
 * Builds a deck, which is also its content item. Each of `rows` is
 * `[wordId, example, translation, readings?]`; `readings` corrects the
 * example's clip (see createCantoneseClip).
 */
export function defineDeck(
  { id, title, illustration, tier = 'premium', rows },
  index,
) {
  return {
    id: `review-flashcards.${id}`,
    gameId: 'review-flashcards',
    chapter: 2,
    kind: 'flashcard',
    level: 'all',
    subject: 'chinese',
    tier,
    order: index + 1,
    routeName: ROUTES.flashcards,
    title,
    titleAudio: createCantoneseClip(title.zhHant),
    illustration,
    cards: rows.map(row => createCard(row, tier)),
  };
}
