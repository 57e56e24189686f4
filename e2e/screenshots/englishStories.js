const { tapTestIds } = require('../support/gestures');
const { createScreenQuery } = require('../support/player');

const BLEND_TAPS = ['blend-grapheme-0', 'blend-grapheme-1', 'blend-grapheme-2'];
const OPEN_BLEND_TAPS = ['next-step', 'next-step'];
const FINISH_LESSON_TAPS = [
  ...OPEN_BLEND_TAPS,
  ...Array(3)
    .fill([...BLEND_TAPS, 'next-step'])
    .flat(),
];

function defineScreenshot(
  name,
  screen,
  { storyNumber = 1, testIds = [], ...query } = {},
) {
  const params =
    screen === 'Chapter3'
      ? undefined
      : { contentId: `english-story-${storyNumber}-day-1` };
  return {
    name: `english-stories-${name}`,
    query: createScreenQuery(screen, params, { sample: 'premium', ...query }),
    prepare: page => tapTestIds(page, testIds),
  };
}

module.exports = [
  defineScreenshot('hub', 'Chapter3', { sample: 'free' }),
  defineScreenshot('hub-progress', 'Chapter3', { sample: 'report' }),
  defineScreenshot('reader', 'StoryReader'),
  defineScreenshot('reader-word', 'StoryReader', {
    testIds: ['next-page', 'next-page', 'story-word-3', 'grapheme-1'],
  }),
  defineScreenshot('reader-long-page', 'StoryReader', {
    storyNumber: 6,
    testIds: [...Array(7).fill('next-page'), 'story-word-8'],
  }),
  defineScreenshot('reader-audio-missing', 'StoryReader', {
    storyNumber: 5,
    audio: 'missing',
  }),
  defineScreenshot('lesson-mouth', 'SoundLesson', { storyNumber: 5 }),
  defineScreenshot('lesson-action', 'SoundLesson', { testIds: ['next-step'] }),
  defineScreenshot('lesson-blend', 'SoundLesson', {
    storyNumber: 4,
    testIds: OPEN_BLEND_TAPS,
  }),
  defineScreenshot('lesson-blended', 'SoundLesson', {
    testIds: [...OPEN_BLEND_TAPS, ...BLEND_TAPS],
  }),
  defineScreenshot('lesson-parent-tip', 'SoundLesson', {
    testIds: ['open-parent-tip'],
  }),
  defineScreenshot('lesson-end', 'SoundLesson', {
    testIds: FINISH_LESSON_TAPS,
  }),
  defineScreenshot('lesson-word-dialog', 'SoundLesson', {
    testIds: [...FINISH_LESSON_TAPS, 'target-word-map'],
  }),
];
