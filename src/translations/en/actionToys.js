export const actionToys = {
  chooseAnother: 'Choose another',
  memory: {
    instruction: 'Find the pairs!',
    finish: 'You found every pair!',
    card: 'Card {{number}}',
    pairCount: '{{pairCount}} pairs',
    fewerCards: 'Fewer cards',
    moreCards: 'More cards',
  },
  bubbles: { instruction: 'Pop the bubbles!', finish: 'You popped them all!' },
  racing: {
    instruction: 'Steer to the fruit!',
    finish: 'You finished the race!',
    road: 'Road with three lanes',
    fruitCount: 'Fruit: {{fruitCount}}',
  },
};
