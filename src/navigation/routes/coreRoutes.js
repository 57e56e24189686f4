import { ROUTES } from '../../config/routeNames';

export const CORE_ROUTES = [
  {
    name: ROUTES.home,
    getComponent: () => require('../../screens/HomeScreen').HomeScreen,
  },
  {
    name: ROUTES.chapter1,
    getComponent: () => require('../../screens/Chapter1Screen').Chapter1Screen,
  },
  {
    name: ROUTES.chapter2,
    getComponent: () => require('../../screens/Chapter2Screen').Chapter2Screen,
  },
  {
    name: ROUTES.chapter3,
    getComponent: () => require('../../screens/Chapter3Screen').Chapter3Screen,
  },
  {
    name: ROUTES.gamePlayer,
    getComponent: () =>
      require('../../screens/GamePlayerScreen').GamePlayerScreen,
  },
  {
    name: ROUTES.parentArea,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/ParentAreaScreen').ParentAreaScreen,
  },
  {
    name: ROUTES.profileEditor,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/ProfileEditorScreen')
        .ProfileEditorScreen,
  },
  {
    name: ROUTES.licences,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/LicencesScreen').LicencesScreen,
  },
];
