export const FLASHCARDS_ROUTES = [];
