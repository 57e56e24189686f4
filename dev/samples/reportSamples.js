import uniqBy from 'lodash/uniqBy';
import { AVATARS } from '../../src/content/avatars';
import {
  findQuestion,
  getContentItems,
  getQuestions,
} from '../../src/content/catalog';
import { COURSE_GAMES } from '../../src/content/courses';
import { getGameItems } from '../../src/content/defineGame';
import { DAY_2_ITEMS } from '../../src/content/stories/english/day2Questions';
import { createAttempt } from '../../src/domain/attempts';
import { getWeakItemKey } from '../../src/domain/weakItems';
import {
  recordAttempt,
  recordCompletion,
} from '../../src/state/progressSlices';
import { climbSampleLadder } from './practiceSamples';
import {
  DAY_MS,
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  grantSamplePremium,
  recordSampleSession,
} from './sampleActions';

// Oldest first; null is a day without play.
const RECENT_SCORES = [
  60,
  67,
  null,
  72,
  70,
  80,
  76,
  null,
  84,
  78,
  88,
  92,
  86,
  100,
];
const AWKWARD_NICKNAMES = [
  '陳𠮷嘉',
  'A&B<3',
  '美/美',
  'Mei',
  'W'.repeat(12),
  '龍'.repeat(12),
];
const MASTERY_RESULTS = [false, true, true, true];

/** Returns one first try at `question` for each of `results`; a miss always picks the same wrong choice. */
export function recordSampleAttempts({
  question,
  results = [false],
  at,
  profileId = SAMPLE_PROFILE_ID,
}) {
  const { answer, choices } = question;
  const wrongId = choices.find(({ id }) => id !== answer.value)?.id;
  return results.map(isCorrect =>
    recordAttempt({
      profileId,
      ...createAttempt({
        question,
        response: isCorrect ? answer.value : wrongId,
        missCount: 0,
        at,
      }),
    }),
  );
}

/** Returns a single-choice question for each learning item of `contentId`. */
export function listSampleQuestions(contentId) {
  return uniqBy(
    getQuestions(contentId).filter(
      ({ answer }) =>
        answer.rule === 'equals' && typeof answer.value !== 'object',
    ),
    ({ learningItem }) => getWeakItemKey(learningItem),
  );
}

/** Returns the id of the first level of the ladder `subject` that teaches `itemType`. */
export function findSampleLevelId(subject, itemType) {
  return getContentItems().find(
    item =>
      item.ladderLevel &&
      item.subject === subject &&
      getQuestions(item.id)[0].learningItem.type === itemType,
  ).id;
}

/** Misses `count` items of `contentId`, the first of them repeatedly. */
function missItems(contentId, count, at) {
  return listSampleQuestions(contentId)
    .slice(0, count)
    .flatMap((question, index) =>
      recordSampleAttempts({
        question,
        at,
        results: index === 0 ? [false, true, false, false] : [false],
      }),
    );
}

function listCourseItems(classLevel) {
  return COURSE_GAMES.flatMap(game => getGameItems(game, classLevel));
}

function completeCourse(classLevel, endedAt) {
  return listCourseItems(classLevel).map(({ id }) =>
    recordSampleSession({ contentId: id, stars: 3, endedAt }),
  );
}

function playRecentDays({ classLevel, now }) {
  const items = listCourseItems(classLevel);
  return RECENT_SCORES.flatMap((score, index) =>
    score === null
      ? []
      : items.slice(index * 2, index * 2 + 2).map(({ id }) =>
          recordSampleSession({
            contentId: id,
            stars: score === 100 ? 3 : 2,
            score,
            endedAt: now - (RECENT_SCORES.length - 1 - index) * DAY_MS,
          }),
        ),
  );
}

function completeItems(chapter, count, endedAt) {
  return getContentItems()
    .filter(item => item.chapter === chapter && !item.getQuestions)
    .slice(0, count)
    .map(({ id }) =>
      recordCompletion({
        profileId: SAMPLE_PROFILE_ID,
        contentId: id,
        endedAt,
      }),
    );
}

const createSubscriber = options => [
  addSampleProfile(options),
  grantSamplePremium(options.now),
];

function createTwoWeeks(options) {
  const { now } = options;
  return [
    ...createSubscriber(options),
    ...playRecentDays(options),
    ...completeItems(2, 20, now),
    ...completeItems(3, 3, now),
    ...Object.entries({ chinese: 13, english: 32, logic: 60 }).flatMap(
      ([subjectId, correctCount]) =>
        climbSampleLadder({ subjectId, correctCount, now }),
    ),
    ...missItems(findSampleLevelId('chinese', 'char'), 6, now),
    ...missItems(findSampleLevelId('english', 'sound'), 1, now),
    ...recordSampleAttempts({
      question: findQuestion(`${DAY_2_ITEMS[2].id}/pair-nine-line`),
      results: [false, false, true, false, true, false],
      at: now,
    }),
    ...missItems(findSampleLevelId('english', 'word'), 2, now),
    ...missItems('find-named-objects.K2.1', 1, now),
    ...missItems('count-objects.K2.1', 1, now),
    ...missItems('practice-mathematics.1', 1, now),
  ];
}

const playOneGame = options => [
  addSampleProfile(options),
  recordSampleSession({
    contentId: `count-objects.${options.classLevel}.1`,
    stars: 3,
    endedAt: options.now,
  }),
];

export const REPORT_SAMPLES = {
  report: createTwoWeeks,
  reportOneGame: playOneGame,
  reportMastered: options => [
    ...playOneGame(options),
    ...recordSampleAttempts({
      question: getQuestions('count-objects.K2.1')[0],
      results: MASTERY_RESULTS,
      at: options.now,
    }),
  ],
  // The only miss is in premium content, and the last game was a month ago.
  reportLapsed: options => [
    ...playOneGame({ ...options, now: options.now - 30 * DAY_MS }),
    ...missItems('count-objects.K2.2', 1, options.now - 30 * DAY_MS),
  ],
  reportNicknames: options =>
    AWKWARD_NICKNAMES.flatMap((nickname, index) => [
      addSampleProfile({
        ...options,
        id: `child${index}`,
        nickname,
        avatarId: AVATARS[index].id,
      }),
      recordSampleSession({
        profileId: `child${index}`,
        contentId: 'count-objects.K2.1',
        stars: 3,
        endedAt: options.now,
      }),
    ]),
  reportCourseCompleted: options => [
    addSampleProfile({ ...options, nickname: 'Christabelle' }),
    ...completeCourse('K1', options.now),
    ...completeCourse('K2', options.now),
  ],
};
