import { ROUTES } from '../../config/routeNames';

export const FLASHCARDS_ROUTES = [
  {
    name: ROUTES.flashcardDecks,
    getComponent: () =>
      require('../../screens/FlashcardScreens/FlashcardDecksScreen')
        .FlashcardDecksScreen,
  },
  {
    name: ROUTES.flashcards,
    getComponent: () =>
      require('../../screens/FlashcardScreens/FlashcardsScreen')
        .FlashcardsScreen,
  },
];
