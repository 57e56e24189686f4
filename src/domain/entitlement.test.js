import { getSubscriptionStatus, isEntitlementValid } from './entitlement';

const getTime = (month, day) => new Date(2027, month - 1, day).getTime();
const ENTITLEMENT = {
  active: true,
  productId: 'sub_month',
  expiresAt: getTime(6, 10),
  checkedAt: getTime(5, 20),
};

test.each([
  ['with an expiry', ENTITLEMENT, getTime(6, 13)],
  ['without an expiry', { ...ENTITLEMENT, expiresAt: null }, getTime(6, 23)],
])(
  'a cache %s is trusted up to the 3-day limit and not beyond',
  (_description, entitlement, limit) => {
    expect(isEntitlementValid(entitlement, limit)).toBe(true);
    expect(isEntitlementValid(entitlement, limit + 1)).toBe(false);
  },
);

test.each([
  ['subscribed', ENTITLEMENT],
  ['expired', { ...ENTITLEMENT, active: false }],
  ['free', { active: false, productId: null }],
])('the status is %s', (expectedStatus, entitlement) => {
  expect(getSubscriptionStatus(entitlement, getTime(6, 1))).toBe(
    expectedStatus,
  );
});
