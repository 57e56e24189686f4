import { screen } from '@testing-library/react-native';
import uniqBy from 'lodash/uniqBy';
import { ROUTES } from '../../src/config/routeNames';
import { getContentItems, getQuestions } from '../../src/content/catalog';
import { renderApp } from '../support/renderApp';

const PREMIUM_ITEMS = uniqBy(
  getContentItems().filter(({ tier }) => tier === 'premium'),
  ({ routeName, kind }) => `${routeName} ${kind}`,
);
const PARENT_ROUTE_NAMES = [
  ROUTES.parentArea,
  ROUTES.profileEditor,
  ROUTES.licences,
  ROUTES.subscription,
  ROUTES.legalDocument,
  ROUTES.reportCard,
  ROUTES.certificate,
  ROUTES.schoolWordList,
  ROUTES.vocabularyPicker,
];
const LOCK_CARD = /^(ask-grown-up|play-earlier-first)$/;

test.each(PREMIUM_ITEMS)(
  '$routeName does not open $id without the entitlement',
  async ({ id, routeName }) => {
    await renderApp({ routeName, params: { contentId: id } });

    expect(screen.getByTestId(LOCK_CARD)).toBeVisible();
  },
);

test('a review set does not open a premium question without the entitlement', async () => {
  const questionIds = ['count-objects.K2.1', 'count-objects.K2.2'].map(
    id => getQuestions(id)[0].id,
  );

  await renderApp({ routeName: ROUTES.gamePlayer, params: { questionIds } });

  expect(screen.getByTestId('ask-grown-up')).toBeVisible();
});

test.each(PARENT_ROUTE_NAMES)(
  '%s does not open without the gate',
  async routeName => {
    await renderApp({ sample: 'premium', routeName });

    expect(screen.getByTestId('parent-gate')).toBeVisible();
  },
);
