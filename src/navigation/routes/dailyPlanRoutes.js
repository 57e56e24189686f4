export const DAILY_PLAN_ROUTES = [];
