import { ROUTES } from '../../config/routeNames';

export const PRACTICE_ROUTES = [
  {
    name: ROUTES.practiceRoom,
    getComponent: () => require('../../screens/PracticeScreens').RoomScreen,
  },
  {
    name: ROUTES.practiceLadder,
    getComponent: () => require('../../screens/PracticeScreens').LadderScreen,
  },
];
