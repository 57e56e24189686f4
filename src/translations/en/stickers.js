export const stickers = {
  title: 'My stickers',
  collected: '{{earned}} of {{total}}',
  earned: 'New sticker: {{name}}',
  placed: '{{name}}, in the picture',
  unearned: 'A sticker still to earn',
  emptyTitle: 'No stickers yet',
  howToEarn: 'Finish any game to earn a sticker!',
};
