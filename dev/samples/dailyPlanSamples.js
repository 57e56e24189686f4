import { getContentItems, getQuestions } from '../../src/content/catalog';
import { createAttempt } from '../../src/domain/attempts';
import { updateDailyPlan } from '../../src/domain/dailyPlan';
import { EMPTY_PLAN } from '../../src/domain/dailyPlanProgress';
import { getLocalDate } from '../../src/domain/dailyScores';
import { saveDailyPlan } from '../../src/state/dailyPlanSlice';
import { recordAttempt } from '../../src/state/progressSlices';
import { saveSchoolWordList } from '../../src/state/schoolWordsSlice';
import { createSeededRandom } from '../../src/utils/random';
import {
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  recordSampleSession,
} from './sampleActions';

const SCHOOL_WORDS = saveSchoolWordList({
  profileId: SAMPLE_PROFILE_ID,
  texts: ['貓', '狗', 'duck', 'pig'],
});

function startPlan({ classLevel, now }, doneStepCount) {
  const plan = updateDailyPlan(EMPTY_PLAN, {
    date: getLocalDate(now),
    classLevel,
    unlockedItems: getContentItems().filter(
      ({ tier, kind }) => tier === 'free' && kind === 'game',
    ),
    schoolWordActivities: [],
    results: {},
    weakItems: {},
    random: createSeededRandom('sample'),
  });
  return [
    saveDailyPlan({ profileId: SAMPLE_PROFILE_ID, plan }),
    ...plan.steps
      .slice(0, doneStepCount)
      .map(({ params }) =>
        recordSampleSession({ ...params, stars: 3, endedAt: now }),
      ),
  ];
}

function missQuestion({ classLevel, now }) {
  const [question] = getQuestions(`count-objects.${classLevel}.1`);
  const attempt = createAttempt({
    question,
    response: null,
    missCount: 0,
    isAudioMissing: false,
    at: now,
  });
  return recordAttempt({ profileId: SAMPLE_PROFILE_ID, ...attempt });
}

export const DAILY_PLAN_SAMPLES = {
  planWithReview: options => [addSampleProfile(options), missQuestion(options)],
  planWithSchoolWords: options => [
    addSampleProfile({ ...options, nickname: '歐陽美美和她的小恐龍朋友' }),
    missQuestion(options),
    SCHOOL_WORDS,
  ],
  planHalfDone: options => [
    addSampleProfile(options),
    ...startPlan(options, 2),
  ],
  planDone: options => [
    addSampleProfile({ ...options, nickname: 'Christabelle' }),
    ...startPlan(options, 4),
    SCHOOL_WORDS,
  ],
};
