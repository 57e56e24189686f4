import { validate as isUuid } from 'uuid';
import { createNativeBillingStandIn } from '../../../__tests__/support/createNativeBillingStandIn';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { createStoreBilling } from './createStoreBilling';

const NOW = 5000;
const PLAY_PURCHASE = {
  productId: 'sub_year',
  state: 'purchased',
  purchaseToken: 'abc',
  needsAcknowledgement: true,
};

function createBilling(nativeModule) {
  return createStoreBilling({
    nativeModule,
    storage: createMemoryStorage(),
    getTime: () => NOW,
  });
}

test('an unacknowledged purchase is acknowledged at the next refresh', async () => {
  const nativeModule = createNativeBillingStandIn({
    purchases: [PLAY_PURCHASE],
  });

  await createBilling(nativeModule).getEntitlement();

  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['abc']]);
});

test('a failed acknowledgement does not withhold the entitlement', async () => {
  const nativeModule = createNativeBillingStandIn({
    purchases: [PLAY_PURCHASE],
  });
  nativeModule.acknowledgePurchase.mockRejectedValue(
    new Error('Response code 2'),
  );

  expect(await createBilling(nativeModule).getEntitlement()).toEqual({
    active: true,
    productId: 'sub_year',
    expiresAt: null,
    checkedAt: NOW,
  });
});

test.each([
  { state: 'pending' },
  { state: 'suspended' },
  { productId: 'other' },
])('a purchase with %j is neither granted nor acknowledged', async changes => {
  const nativeModule = createNativeBillingStandIn({
    purchases: [{ ...PLAY_PURCHASE, ...changes }],
  });

  expect(await createBilling(nativeModule).getEntitlement()).toBe('none');
  expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
});

test('a subscription in the App Store’s grace period counts from now', async () => {
  const purchases = [
    { productId: 'sub_year', state: 'purchased', expiresAt: NOW - 1000 },
  ];

  const entitlement = await createBilling(
    createNativeBillingStandIn({ purchases }),
  ).getEntitlement();

  expect(entitlement.expiresAt).toBe(NOW);
});

test('the store receives one stable anonymous uuid and nothing else', async () => {
  const nativeModule = createNativeBillingStandIn({ outcome: 'cancelled' });
  const billing = createBilling(nativeModule);

  await billing.purchase('sub_year');
  await billing.purchase('sub_year');

  const [[, anonymousId]] = nativeModule.purchaseProduct.mock.calls;
  expect(isUuid(anonymousId)).toBe(true);
  expect(nativeModule.purchaseProduct.mock.calls).toEqual(
    Array(2).fill(['sub_year', anonymousId]),
  );
});

test('only restore synchronises with the store', async () => {
  const nativeModule = createNativeBillingStandIn({ outcome: 'ok' });
  const billing = createBilling(nativeModule);

  await billing.purchase('sub_year');
  await billing.getEntitlement();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  await billing.restore();

  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(1);
});

test('a missing native module is a failure, never an unlock', async () => {
  const billing = createBilling(undefined);

  expect(await billing.purchase('sub_year')).toEqual({ status: 'failed' });
  await expect(billing.getEntitlement()).rejects.toThrow();
  expect(billing.subscribe(jest.fn())).not.toThrow();
});
