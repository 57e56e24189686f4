/** The products of both stores, in display order, each with its billing period as a dayjs unit. */
export const PRODUCT_PERIOD_UNITS = { sub_year: 'year', sub_month: 'month' };
export const PRODUCT_IDS = Object.keys(PRODUCT_PERIOD_UNITS);

export const BILLING_TIMEOUT_MS = 20_000;

export const MANAGE_SUBSCRIPTION_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore:
    'https://play.google.com/store/account/subscriptions?package=hk.dinosteps.app',
};
