const { tapTestIds, waitForTestId } = require('../support/gestures');
const { createScreenQuery, passParentGate } = require('../support/player');

const openParentScreen = (
  name,
  screen,
  { params, prepare, ...query } = {},
) => ({
  name,
  query: createScreenQuery(screen, params, { sample: 'siblings', ...query }),
  prepare: async page => {
    await passParentGate(page);
    await prepare?.(page);
  },
});
const tapInOrder =
  (...testIds) =>
  page =>
    tapTestIds(page, testIds);

module.exports = [
  { name: 'core-first-launch', query: { sample: 'empty' } },
  {
    name: 'core-first-launch-error',
    query: { sample: 'empty' },
    prepare: tapInOrder('save-profile'),
  },
  { name: 'core-home', query: { sample: 'progress' } },
  {
    name: 'core-chapter-1',
    query: createScreenQuery('Chapter1', {}, { sample: 'progress' }),
  },
  {
    name: 'core-stage-picker',
    query: createScreenQuery('Chapter1', {}, { sample: 'progress' }),
    prepare: tapInOrder('game-count-objects'),
  },
  ...['chinese', 'english', 'play'].map(section => ({
    name: `core-chapter-2-${section}`,
    query: createScreenQuery('Chapter2', {}, { sample: 'progress' }),
    prepare: tapInOrder(`section-${section}`),
  })),
  {
    name: 'core-ask-grown-up',
    query: createScreenQuery(
      'GamePlayer',
      { contentId: 'count-objects.K2.2' },
      { sample: 'free' },
    ),
  },
  { name: 'core-parent-gate', query: createScreenQuery('ParentArea') },
  openParentScreen('core-parent-area', 'ParentArea'),
  openParentScreen('core-parent-area-full', 'ParentArea', {
    sample: 'fullFamily',
  }),
  openParentScreen('core-parent-area-write-error', 'ParentArea', {
    storage: 'writeError',
  }),
  openParentScreen('core-parent-settings', 'ParentArea', {
    prepare: tapInOrder(...Array(5).fill('volumeDown')),
  }),
  openParentScreen('core-profile-editor', 'ProfileEditor', {
    params: { profileId: 'mei' },
  }),
  openParentScreen('core-profile-delete', 'ProfileEditor', {
    params: { profileId: 'mei' },
    prepare: tapInOrder('delete-profile'),
  }),
  openParentScreen('core-profile-discard', 'ProfileEditor', {
    prepare: tapInOrder('class-K3', 'back'),
  }),
  openParentScreen('core-licences', 'Licences'),
  { name: 'core-loading', query: { sample: 'free', storage: 'slow' } },
  {
    name: 'core-loading-slow',
    query: { sample: 'free', storage: 'slow' },
    prepare: page => waitForTestId(page, 'retry'),
  },
  { name: 'core-read-error', query: { sample: 'free', storage: 'readError' } },
  // An unknown content id makes the screen throw.
  {
    name: 'core-crash',
    query: createScreenQuery('GamePlayer', { contentId: 'unknown' }),
  },
];
