import { ROUTES } from '../../config/routeNames';

export const ACTION_TOYS_ROUTES = [
  {
    name: ROUTES.memoryMatch,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/MemoryMatchScreen')
        .MemoryMatchScreen,
  },
  {
    name: ROUTES.bubblePop,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/BubblePopScreen').BubblePopScreen,
  },
  {
    name: ROUTES.racing,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/RacingScreen').RacingScreen,
  },
];
