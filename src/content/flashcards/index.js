import { ROUTES } from '../../config/routeNames';
import { createCantoneseClip } from '../clips';
import { DECKS } from './cards';

export { getFlashcards, getWordTier } from './cards';

export const FLASHCARD_GAME = {
  id: 'review-flashcards',
  title: { zhHant: '字卡', en: 'Flashcards' },
  titleAudio: createCantoneseClip('字卡'),
  greetingAudio: createCantoneseClip('一齊睇字卡啦！你想睇邊一套呀？'),
  completionAudio: createCantoneseClip('睇晒喇！你識咗好多字呀！'),
  illustration: 'tile_review_flashcards',
  routeName: ROUTES.flashcardDecks,
  items: DECKS,
};

export const FLASHCARD_GAMES = [FLASHCARD_GAME];
