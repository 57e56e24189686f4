import sortBy from 'lodash/sortBy';
import { NativeEventEmitter } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { PRODUCT_IDS } from '../../config/subscription';

export const PURCHASES_CHANGED_EVENT = 'DinoBillingPurchasesChanged';
const ANONYMOUS_ID_KEY = 'billing/anonymous-id';

/**
 * The Billing interface over `nativeModule`, which is DinoBilling.swift or
 * DinoBillingModule.kt. If the module is missing, every call fails.
 *
 * - `getPlans()` resolves `[{ productId, price, period }]`.
 * - `purchase(productId)` resolves `{ status, entitlement }` and never rejects.
 *   `status` is 'ok', 'cancelled', 'pending' or 'failed'.
 * - `restore()` and `getEntitlement()` resolve an entitlement or 'none', and
 *   reject when the store gives no definite answer.
 * - `subscribe(listener)` reports changes made outside a purchase call.
 */
export function createStoreBilling({ nativeModule, storage, getTime }) {
  async function getAnonymousId() {
    const anonymousId =
      (await storage.getItem(ANONYMOUS_ID_KEY)) ?? createUuid();
    await storage.setItem(ANONYMOUS_ID_KEY, anonymousId);
    return anonymousId;
  }

  // Play refunds a purchase that is not acknowledged within 3 days. A failure
  // here must not lock out a paying family, and the next refresh tries again.
  function acknowledgePurchases(purchases) {
    return Promise.all(
      purchases
        .filter(purchase => purchase.needsAcknowledgement)
        .map(({ purchaseToken }) =>
          nativeModule.acknowledgePurchase(purchaseToken).catch(() => {}),
        ),
    );
  }

  async function getEntitlement() {
    const purchases = (await nativeModule.getPurchases()).filter(
      ({ productId, state }) =>
        state === 'purchased' && PRODUCT_IDS.includes(productId),
    );
    if (purchases.length === 0) {
      return 'none';
    }
    await acknowledgePurchases(purchases);
    const { productId, expiresAt } = sortBy(purchases, 'expiresAt').at(-1);
    const checkedAt = getTime();
    return {
      active: true,
      productId,
      // In a billing grace period the App Store still grants access past the expiry.
      expiresAt: expiresAt ? Math.max(expiresAt, checkedAt) : null,
      checkedAt,
    };
  }

  async function getPlans() {
    const plans = await nativeModule.getProducts(PRODUCT_IDS);
    return sortBy(plans, ({ productId }) => PRODUCT_IDS.indexOf(productId));
  }

  async function completePurchase(productId) {
    const outcome = await nativeModule.purchaseProduct(
      productId,
      await getAnonymousId(),
    );
    if (outcome !== 'purchased') {
      return { status: outcome };
    }
    const entitlement = await getEntitlement();
    return entitlement === 'none'
      ? { status: 'failed' }
      : { status: 'ok', entitlement };
  }

  async function restore() {
    await nativeModule.syncPurchases();
    return getEntitlement();
  }

  function subscribe(listener) {
    const subscription =
      nativeModule &&
      new NativeEventEmitter(nativeModule).addListener(
        PURCHASES_CHANGED_EVENT,
        listener,
      );
    return () => subscription?.remove();
  }

  return {
    getEntitlement,
    getPlans,
    purchase: productId =>
      completePurchase(productId).catch(() => ({ status: 'failed' })),
    restore,
    subscribe,
  };
}
