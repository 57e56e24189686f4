export const DAILY_PLAN_REDUCERS = {};
