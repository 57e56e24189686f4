import { createAction } from '@reduxjs/toolkit';
import {
  EMPTY_PLAN,
  applyPlanAttempt,
  applyPlanCompletion,
} from '../domain/dailyPlanProgress';
import { createProfileReducer } from './createProfileReducer';
import {
  recordAttempt,
  recordCompletion,
  recordSession,
} from './progressSlices';
import { createProfileSelector } from './selectors/profileSelectors';

/** Payload: `{ profileId, plan }`. Only the latest plan is stored. */
export const saveDailyPlan = createAction('dailyPlan/save');

export const DAILY_PLAN_REDUCERS = {
  dailyPlan: createProfileReducer(EMPTY_PLAN, {
    [saveDailyPlan.type]: (_plan, { plan }) => plan,
    [recordAttempt.type]: applyPlanAttempt,
    [recordSession.type]: applyPlanCompletion,
    [recordCompletion.type]: applyPlanCompletion,
  }),
};

export const selectDailyPlan = createProfileSelector('dailyPlan', EMPTY_PLAN);
