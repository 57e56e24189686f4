import { ROUTES } from '../../config/routeNames';

export const REPORT_ROUTES = [
  {
    name: ROUTES.reportCard,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/ReportCardScreen').ReportCardScreen,
  },
  {
    name: ROUTES.certificate,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/CertificateScreen')
        .CertificateScreen,
  },
];
