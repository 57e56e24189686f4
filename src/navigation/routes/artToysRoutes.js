import { ROUTES } from '../../config/routeNames';

export const ART_TOYS_ROUTES = [
  {
    name: ROUTES.drawingGallery,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/DrawingGalleryScreen')
        .DrawingGalleryScreen,
  },
  {
    name: ROUTES.drawing,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/DrawingScreen').DrawingScreen,
  },
  {
    name: ROUTES.colouringPages,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/ColouringPagesScreen')
        .ColouringPagesScreen,
  },
  {
    name: ROUTES.colouring,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/ColouringScreen').ColouringScreen,
  },
  {
    name: ROUTES.jigsawPictures,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/JigsawPicturesScreen')
        .JigsawPicturesScreen,
  },
  {
    name: ROUTES.jigsaw,
    getComponent: () =>
      require('../../screens/PlayZoneScreens/JigsawScreen').JigsawScreen,
  },
];
