const { tapTestIds } = require('../support/gestures');
const { createScreenQuery } = require('../support/player');

/** A screenshot of the story `storyId` after tapping each of `testIds`. */
const showStory = (name, storyId, testIds) => ({
  name: `chinese-story-${name}`,
  query: createScreenQuery('ChineseStory', {
    contentId: `read-chinese-stories.${storyId}`,
  }),
  prepare: page => tapTestIds(page, testIds),
});

const turnPages = pageCount => Array(pageCount).fill('next-page');

module.exports = [
  {
    name: 'chinese-story-house',
    query: { sample: 'free', screen: 'StoryHouse' },
  },
  showStory('reading', 'first-day', turnPages(1)),
  showStory('word', 'red-packet', [...turnPages(1), 'word-4']),
  showStory('retelling', 'umbrella', [...turnPages(5), 'retell-page']),
  showStory('longest-page', 'red-packet', turnPages(5)),
  showStory('end', 'moon', turnPages(6)),
];
