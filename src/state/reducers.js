import { combineReducers } from '@reduxjs/toolkit';
import { INTERVIEW_REDUCERS } from './interviewSlice';
import { ART_TOYS_REDUCERS } from './artToysSlice';
import { DAILY_PLAN_REDUCERS } from './dailyPlanSlice';
import { SCHOOL_WORDS_REDUCERS } from './schoolWordsSlice';
import { STICKERS_REDUCERS } from './stickersSlice';
import { entitlementReducer } from './entitlementSlice';
import { profilesReducer } from './profilesSlice';
import { PROGRESS_REDUCERS } from './progressSlices';
import { runtimeReducer } from './runtimeSlice';
import { settingsReducer } from './settingsSlice';

/** Persisted, and shared by the whole family. */
const DEVICE_REDUCERS = {
  profiles: profilesReducer,
  settings: settingsReducer,
  entitlement: entitlementReducer,
};

/** Persisted, keyed by profile id. */
const PROFILE_REDUCERS = {
  ...PROGRESS_REDUCERS,
  ...STICKERS_REDUCERS,
  ...SCHOOL_WORDS_REDUCERS,
  ...DAILY_PLAN_REDUCERS,
  ...ART_TOYS_REDUCERS,
  ...INTERVIEW_REDUCERS,
};

export const PROFILE_SLICE_NAMES = Object.keys(PROFILE_REDUCERS);
export const PERSISTED_SLICE_NAMES = [
  ...Object.keys(DEVICE_REDUCERS),
  ...PROFILE_SLICE_NAMES,
];

export const rootReducer = combineReducers({
  ...DEVICE_REDUCERS,
  ...PROFILE_REDUCERS,
  runtime: runtimeReducer,
});
