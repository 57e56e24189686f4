/* The taps that lead from Home to each screen, as test ids. */
const { CHAPTER_2_SECTIONS } = require('../../src/content/chapter2Sections');
const { COURSE_GAMES } = require('../../src/content/courses');
const { PRACTICE_SUBJECTS } = require('../../src/content/practice');

/** Stands for answering the parent gate's sum. */
const GATE = 'gate';

const CHAPTER_1 = ['chapter-card-1'];
const PRACTICE_ROOM = [...CHAPTER_1, 'room-PracticeRoom'];
const INTERVIEW_CLASS = [...CHAPTER_1, 'room-InterviewClass'];
const PARENT_AREA = ['parent-button', GATE];

const CHAPTER_2_GAMES = CHAPTER_2_SECTIONS.flatMap(section =>
  section.games.map(game => ({
    ...game,
    path: ['chapter-card-2', `section-${section.id}`, `game-${game.id}`],
  })),
);

function getChapter2Path(gameId, testId) {
  return [...CHAPTER_2_GAMES.find(({ id }) => id === gameId).path, testId];
}

const PATHS_BY_GROUP = {
  menus: [
    CHAPTER_1,
    ['chapter-card-2'],
    ['chapter-card-3'],
    ['daily-plan-button'],
    ['stickers-button'],
    ['school-words-button'],
    PRACTICE_ROOM,
    [...PRACTICE_ROOM, 'subject-logic'],
    INTERVIEW_CLASS,
    ...CHAPTER_2_GAMES.filter(game => game.routeName).map(game => game.path),
  ],
  games: [
    ...COURSE_GAMES.map(({ id }) => [...CHAPTER_1, `game-${id}`]),
    ...CHAPTER_2_GAMES.filter(game => !game.routeName).map(game => game.path),
  ].map(path => [...path, 'play-next-stage']),
  activities: [
    ...PRACTICE_SUBJECTS.map(({ id }) => [
      ...PRACTICE_ROOM,
      `subject-${id}`,
      /^level-1-/,
    ]),
    [...INTERVIEW_CLASS, 'category-interview.self-introduction'],
    [...INTERVIEW_CLASS, 'mock-interview'],
    ['chapter-card-3', 'item-english-story-1-day-1'],
    getChapter2Path('review-flashcards', /^item-/),
    getChapter2Path('read-chinese-stories', /^item-/),
    getChapter2Path('trace-characters', /^set-/),
    getChapter2Path('trace-letters', /^set-/),
    getChapter2Path('draw-canvas', 'new-drawing'),
    getChapter2Path('fill-regions', /^page-/),
    getChapter2Path('assemble-jigsaw', /^picture-/),
    getChapter2Path('match-cards', /^option-/),
    getChapter2Path('pop-bubbles', /^option-/),
    getChapter2Path('steer-vehicle', /^option-/),
    ['stickers-button', /^scene-/],
  ],
  'parent screens': [
    ['parent-button'],
    ...[
      ['add-profile'],
      ['open-reportCard'],
      ['open-reportCard', 'open-certificate'],
      ['open-schoolWordList'],
      ['open-schoolWordList', 'open-vocabulary-picker'],
      ['open-subscription'],
      ['open-subscription', 'open-terms'],
      ['open-licences'],
    ].map(path => [...PARENT_AREA, ...path]),
  ],
};

module.exports = { GATE, PATHS_BY_GROUP };
