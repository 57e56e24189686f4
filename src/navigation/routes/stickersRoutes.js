import { ROUTES } from '../../config/routeNames';

export const STICKERS_ROUTES = [
  {
    name: ROUTES.stickers,
    getComponent: () => require('../../screens/StickersScreen').StickersScreen,
  },
];
