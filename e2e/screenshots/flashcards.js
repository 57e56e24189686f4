const { tapTestIds } = require('../support/gestures');
const { createScreenQuery } = require('../support/player');

const MOTION_DURATION_MS = 600;

/** A screenshot of the cards that `params` names, after tapping each of `testIds`. */
const showCards = (name, params, testIds = [], sample = 'premium') => ({
  name: `flashcards-${name}`,
  query: createScreenQuery('Flashcards', params, { sample }),
  prepare: async page => {
    await tapTestIds(page, testIds);
    await page.waitForTimeout(MOTION_DURATION_MS);
  },
});

module.exports = [
  {
    name: 'flashcards-decks',
    query: { sample: 'free', screen: 'FlashcardDecks' },
  },
  showCards('card', { contentId: 'review-flashcards.animals' }, ['next-card']),
  showCards('flipped', { wordIds: ['butterfly'] }, ['flip-card']),
  showCards('long-text', { wordIds: ['mooncake', 'cat'] }),
  showCards('no-example', { wordIds: ['victoria_harbour'] }),
  showCards('sounds', { wordIds: ['elephant'] }, ['card-sounds']),
  showCards('locked', { wordIds: ['cat', 'apple'] }, ['next-card'], 'free'),
  showCards('end', { wordIds: ['cat'] }, ['next-card']),
];
