import { ROUTES } from '../../config/routeNames';

export const DAILY_PLAN_ROUTES = [
  {
    name: ROUTES.dailyPlan,
    getComponent: () =>
      require('../../screens/DailyPlanScreen').DailyPlanScreen,
  },
];
