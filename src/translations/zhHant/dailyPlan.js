export const dailyPlan = {};
