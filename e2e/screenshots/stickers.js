const { tapTestId } = require('../support/gestures');
const {
  createQuestionQuery,
  createScreenQuery,
  playRound,
  tapRightChoice,
} = require('../support/player');

const REVEAL_DURATION_MS = 2000;

const showStickers = (name, sample, params, prepare) => ({
  name: `stickers-${name}`,
  query: createScreenQuery('Stickers', params, { sample }),
  prepare,
});

module.exports = [
  showStickers('empty', 'free'),
  showStickers('album', 'placedStickers'),
  showStickers('first-scene', 'firstStickers', { sceneId: 'harbour' }),
  showStickers('unearned-scene', 'firstStickers', { sceneId: 'hills' }),
  showStickers('selected', 'placedStickers', { sceneId: 'teahouse' }, page =>
    tapTestId(page, 'placed-sticker-egg_tart'),
  ),
  showStickers('copies', 'allStickers', { sceneId: 'harbour' }),
  {
    name: 'stickers-earned',
    query: createQuestionQuery('count-objects.K1.1'),
    prepare: async page => {
      await playRound(page, { solve: tapRightChoice });
      await page.waitForTimeout(REVEAL_DURATION_MS);
    },
  },
];
