export const readingGames = {
  attic: 'A dark attic. Move the torch, then tap what you find.',
  drum: 'Drum',
  resetBeats: 'Start the beats again',
  slot: 'Space {{number}}',
};
