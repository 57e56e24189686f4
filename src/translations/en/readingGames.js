export const readingGames = {
  drum: 'Drum',
  resetBeats: 'Start the beats again',
  slot: 'Space {{number}}',
};
