export const flashcards = {
  cardCount: '{{total}} cards',
  progress: '{{step}} of {{total}}',
  flip: 'Turn the card over',
  sounds: 'Show the sounds of “{{word}}”',
  locked: 'Ask a grown-up to unlock this card',
  moreCards: 'More cards',
  finish: 'Finish',
  finished: 'That’s all the cards!',
};
