const { createCantoneseClip } = require('../../src/content/clips');
const { findClips } = require('./collectClips');

const CLIP = createCantoneseClip('貓');

test('finds a clip nested in objects, arrays and maps', () => {
  const content = { choices: [{ byId: new Map([['cat', { audio: CLIP }]]) }] };
  expect([...findClips(content).values()]).toEqual([CLIP]);
});

test('counts equal clips once', () => {
  expect(findClips([CLIP, createCantoneseClip('貓')]).size).toBe(1);
});

test('terminates on a circular reference', () => {
  const content = { audio: CLIP };
  content.parent = content;
  expect(findClips(content).size).toBe(1);
});
