import { ROUTES } from '../../config/routeNames';

export const BILLING_ROUTES = [
  {
    name: ROUTES.subscription,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/SubscriptionScreen')
        .SubscriptionScreen,
  },
  {
    name: ROUTES.legalDocument,
    isParentScreen: true,
    getComponent: () =>
      require('../../screens/ParentScreens/LegalDocumentScreen')
        .LegalDocumentScreen,
  },
];
