import range from 'lodash/range';
import {
  LADDER_LEVEL_COUNT,
  LADDER_PASS_COUNT,
} from '../../src/config/constants';
import { getQuestions } from '../../src/content/catalog';
import { PRACTICE_SUBJECTS } from '../../src/content/practice';
import { recordAttempt } from '../../src/state/progressSlices';
import {
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  grantSamplePremium,
  recordSampleSession,
} from './sampleActions';

const CORRECT_COUNTS_BY_SUBJECT = {
  chinese: 13,
  english: 6,
  mathematics: 32,
  logic: 60,
  'general-knowledge': 42,
};

/** Returns the actions of `correctCount` right answers on a ladder, with a session for each level passed. */
export function climbSampleLadder({ subjectId, correctCount, now }) {
  return range(correctCount).flatMap(index => {
    const level = Math.floor(index / LADDER_PASS_COUNT) + 1;
    const contentId = `practice-${subjectId}.${level}`;
    const { id, learningItem } =
      getQuestions(contentId)[index % LADDER_PASS_COUNT];
    const attempt = {
      questionId: id,
      learningItem,
      correct: true,
      firstTry: true,
      at: now,
      ladder: { subject: subjectId, level },
    };
    const isLevelPassed = (index + 1) % LADDER_PASS_COUNT === 0;
    return [
      recordAttempt({ profileId: SAMPLE_PROFILE_ID, ...attempt }),
      ...(isLevelPassed
        ? [
            recordSampleSession({
              contentId,
              stars: 3 - (level % 2),
              endedAt: now,
            }),
          ]
        : []),
    ];
  });
}

function climbAllLadders(now) {
  return Object.entries(CORRECT_COUNTS_BY_SUBJECT).flatMap(
    ([subjectId, correctCount]) =>
      climbSampleLadder({ subjectId, correctCount, now }),
  );
}

export const PRACTICE_SAMPLES = {
  practiceClimbing: options => [
    addSampleProfile(options),
    grantSamplePremium(options.now),
    ...climbAllLadders(options.now),
  ],
  practiceFree: options => [
    addSampleProfile(options),
    ...climbSampleLadder({
      subjectId: 'chinese',
      correctCount: LADDER_PASS_COUNT,
      now: options.now,
    }),
  ],
  // Every level of every ladder is open.
  practiceComplete: options => [
    addSampleProfile(options),
    grantSamplePremium(options.now),
    ...PRACTICE_SUBJECTS.flatMap(({ id }) =>
      climbSampleLadder({
        subjectId: id,
        correctCount: LADDER_LEVEL_COUNT * LADDER_PASS_COUNT,
        now: options.now,
      }),
    ),
  ],
};
