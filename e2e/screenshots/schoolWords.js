const { WORDS } = require('../../src/content/vocabulary');
const { locateVisible, tapTestId } = require('../support/gestures');
const {
  createScreenQuery,
  passParentGate,
  revealQuestion,
} = require('../support/player');

const SIXTY_FIVE_WORDS = WORDS.slice(0, 65)
  .map(word => word.chinese)
  .join('、');

const typeWords = (page, text) =>
  locateVisible(page, 'word-list-input').fill(text);
const scrollToTestId = (page, testId) =>
  locateVisible(page, testId).evaluate(element => element.scrollIntoView());

/** The parent's word list with the query `overrides`, after `act(page)`. */
const showList = (name, overrides, act) => ({
  name: `school-words-${name}`,
  query: createScreenQuery(
    'SchoolWordList',
    {},
    { sample: 'schoolWords', ...overrides },
  ),
  prepare: async page => {
    await passParentGate(page);
    await act?.(page);
  },
});

const showPicker = (name, act) =>
  showList(`picker${name}`, {}, async page => {
    await tapTestId(page, 'open-vocabulary-picker');
    await act?.(page);
  });

const showWorksheets = (name, overrides, tapId) =>
  showList(`worksheets${name}`, overrides, async page => {
    await scrollToTestId(page, 'worksheets');
    if (tapId) {
      await tapTestId(page, tapId);
    }
  });

const showMenu = (name, sample) => ({
  name: `school-words-menu-${name}`,
  query: createScreenQuery('SchoolWords', {}, { sample }),
});

const showQuestion = (name, questionId) => ({
  name: `school-words-question-${name}`,
  query: createScreenQuery('GamePlayer', { questionIds: [questionId] }),
  prepare: revealQuestion,
});

module.exports = [
  showList('empty', { sample: 'free' }),
  showList('saved', {}),
  showList('summary', {}, page => scrollToTestId(page, 'words-unknown')),
  showList('too-many', {}, page => typeWords(page, SIXTY_FIVE_WORDS)),
  showList('discard', {}, async page => {
    await typeWords(page, '1. 蘋果 2. cat');
    await tapTestId(page, 'back');
  }),
  showWorksheets('', { sample: 'schoolWordsPremium' }),
  showWorksheets('-busy', { documents: 'pending' }, 'print-english-worksheet'),
  showWorksheets('-failed', { documents: 'failed' }, 'print-english-worksheet'),
  {
    name: 'school-words-worksheets-report',
    query: createScreenQuery('ReportCard', {}, { sample: 'report' }),
    prepare: async page => {
      await passParentGate(page);
      await scrollToTestId(page, 'worksheets');
    },
  },
  showPicker(''),
  showPicker('-no-results', page =>
    locateVisible(page, 'vocabulary-search').fill('恐龍'),
  ),
  showMenu('empty', 'free'),
  showMenu('free', 'schoolWords'),
  showMenu('premium', 'schoolWordsPremium'),
  showQuestion('short', 'school-words.chinese.premium/apple'),
  showQuestion('long', 'school-words.english.premium/strawberry'),
];
