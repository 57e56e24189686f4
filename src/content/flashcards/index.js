export const FLASHCARD_GAMES = [];
