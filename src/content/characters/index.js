export const HANDWRITING_GAMES = [];
