export const DAILY_PLAN_SAMPLES = {};
