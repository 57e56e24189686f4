const { createCantoneseClip } = require('../../../src/content/clips');
const { getClipId } = require('../clipFiles');
const { findStaleRecordings, getCoverage } = require('./recordingStatus');

const CAT = createCantoneseClip('貓');
const DOG = createCantoneseClip('狗');
const INDEX = { [getClipId(CAT)]: { text: '貓', pronunciation: 'maau1' } };

test('coverage counts the recorded clips of each voice', () => {
  expect(getCoverage([CAT, DOG], INDEX)).toEqual([
    { voice: 'cantonese', recordedCount: 1, clipCount: 2 },
  ]);
});

test('a recording of an unchanged clip is not stale', () => {
  expect(findStaleRecordings([CAT], INDEX)).toEqual([]);
});

test('a recording is stale after its text changes', () => {
  expect(findStaleRecordings([createCantoneseClip('貓仔')], INDEX)).toEqual([
    {
      clipId: getClipId(CAT),
      reason: expect.stringContaining('"貓" was changed'),
    },
  ]);
});

test('a recording is stale after its reading changes', () => {
  const index = { [getClipId(CAT)]: { text: '貓', pronunciation: 'miu4' } };
  expect(findStaleRecordings([CAT], index)).toEqual([
    { clipId: getClipId(CAT), reason: expect.stringContaining('now "maau1"') },
  ]);
});
