import { createNativeBillingStandIn } from '../../../__tests__/support/createNativeBillingStandIn';
import { LATE_APPROVAL_MS, createFakeBilling } from '../../../dev/billing.fake';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { isEntitlementValid } from '../../domain/entitlement';
import { createStoreBilling } from './createStoreBilling';

jest.useFakeTimers();

describe.each([
  ['the fake', outcome => createFakeBilling({ outcome })],
  [
    'the store adapter',
    outcome =>
      createStoreBilling({
        nativeModule: createNativeBillingStandIn({ outcome }),
        storage: createMemoryStorage(),
        getTime: Date.now,
      }),
  ],
])('%s', (_name, createBilling) => {
  test('lists the yearly plan first', async () => {
    expect(await createBilling('ok').getPlans()).toEqual([
      { productId: 'sub_year', price: 'HK$198', period: 'P1Y' },
      { productId: 'sub_month', price: 'HK$28', period: 'P1M' },
    ]);
  });

  test('a successful purchase gives a valid entitlement for that product', async () => {
    const { status, entitlement } =
      await createBilling('ok').purchase('sub_month');

    expect([status, entitlement.productId]).toEqual(['ok', 'sub_month']);
    expect(isEntitlementValid(entitlement, Date.now())).toBe(true);
  });

  test.each(['cancelled', 'failed', 'pending'])(
    'a %s purchase gives no entitlement',
    async outcome => {
      expect(await createBilling(outcome).purchase('sub_year')).toEqual({
        status: outcome,
      });
    },
  );

  test('the approval of a pending purchase is reported and grants the entitlement', async () => {
    const billing = createBilling('pending');
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);
    await billing.purchase('sub_year');
    expect(await billing.getEntitlement()).toBe('none');

    await jest.advanceTimersByTimeAsync(LATE_APPROVAL_MS);

    expect(listener).toHaveBeenCalled();
    expect(await billing.getEntitlement()).toMatchObject({ active: true });
    unsubscribe();
  });

  test('restore finds an earlier subscription', async () => {
    expect(await createBilling('ok').restore()).toMatchObject({ active: true });
  });

  test('restore resolves "none" without one', async () => {
    expect(await createBilling('none').restore()).toBe('none');
  });

  test('restore rejects when the store fails', async () => {
    await expect(createBilling('failed').restore()).rejects.toThrow();
  });
});
