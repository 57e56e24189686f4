export const stickers = {
  title: 'My stickers',
  collected: '{{earned}} of {{total}}',
  earned: 'New sticker: {{name}}',
  placed: '{{name}}, in the picture',
  unearned: 'A sticker still to earn',
  emptyTitle: 'No stickers yet',
  howToEarn: 'Finish a round to earn a sticker!',
};
