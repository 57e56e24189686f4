const { tapTestId } = require('../support/gestures');
const {
  completeMockInterview,
  startMockInterview,
} = require('../support/interview');
const { createScreenQuery } = require('../support/player');

const createCategoryQuery = (category, overrides) =>
  createScreenQuery(
    'InterviewCategory',
    { contentId: `interview.${category}` },
    { sample: 'interview', ...overrides },
  );
const MOCK_QUERY = createScreenQuery(
  'MockInterview',
  {},
  { sample: 'interview' },
);
const openPanel = page => tapTestId(page, 'open-panel');

module.exports = [
  {
    name: 'interview-class-free',
    query: createScreenQuery('InterviewClass', {}, { sample: 'free' }),
  },
  {
    name: 'interview-class-progress',
    query: createScreenQuery('InterviewClass', {}, { sample: 'interview' }),
  },
  ...[
    'picture-description',
    'read-aloud',
    'number-reasoning',
    'english-conversation',
  ].map(category => ({
    name: `interview-question-${category}`,
    query: createCategoryQuery(category),
  })),
  {
    name: 'interview-question-audio-missing',
    query: createCategoryQuery('self-introduction', { audio: 'missing' }),
  },
  {
    name: 'interview-panel',
    query: createCategoryQuery('picture-description'),
    prepare: openPanel,
  },
  {
    name: 'interview-panel-reading',
    query: createCategoryQuery('read-aloud'),
    prepare: openPanel,
  },
  {
    name: 'interview-category-end',
    query: createCategoryQuery('group-problem-solving'),
    prepare: page => tapTestId(page, 'next'),
  },
  { name: 'interview-mock-format', query: MOCK_QUERY },
  {
    name: 'interview-mock-format-free',
    query: { ...MOCK_QUERY, sample: 'free' },
  },
  {
    name: 'interview-mock-greeting',
    query: MOCK_QUERY,
    prepare: page => tapTestId(page, 'format-dss'),
  },
  {
    name: 'interview-mock-question',
    query: MOCK_QUERY,
    prepare: startMockInterview,
  },
  {
    name: 'interview-mock-farewell',
    query: MOCK_QUERY,
    prepare: completeMockInterview,
  },
  {
    name: 'interview-mock-summary',
    query: MOCK_QUERY,
    prepare: async page => {
      await completeMockInterview(page);
      await tapTestId(page, 'show-summary');
    },
  },
];
