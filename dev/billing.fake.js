const PLANS = [
  { productId: 'sub_year', price: 'HK$198', period: 'P1Y' },
  { productId: 'sub_month', price: 'HK$28', period: 'P1M' },
];
const SUBSCRIPTION_MS = 30 * 24 * 60 * 60 * 1000;
export const LATE_APPROVAL_MS = 45_000;

/**
 * A Billing with a scripted `outcome`:
 * - ok: purchase and restore succeed.
 * - none: a purchase succeeds; before one, restore finds nothing.
 * - cancelled, failed: a purchase ends so. With failed, restore and refresh reject too.
 * - pending: a purchase is pending, and is approved after 45 s.
 * - delay: a purchase succeeds after 45 s.
 * - offline: every call fails.
 * - loading, plansFailed: the plans never arrive, or fail.
 * `isOwned` says whether the store account already has the subscription.
 */
export function createFakeBilling({ outcome = 'none', isOwned = false } = {}) {
  const listeners = new Set();
  let ownedProductId = isOwned ? PLANS[0].productId : null;

  async function getEntitlement() {
    if (['failed', 'offline'].includes(outcome)) {
      throw new Error(`Scripted billing outcome "${outcome}"`);
    }
    if (!ownedProductId) {
      return 'none';
    }
    const checkedAt = Date.now();
    return {
      active: true,
      productId: ownedProductId,
      expiresAt: checkedAt + SUBSCRIPTION_MS,
      checkedAt,
    };
  }

  async function grantProduct(productId, delayMs) {
    if (delayMs) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    ownedProductId = productId;
    return { status: 'ok', entitlement: await getEntitlement() };
  }

  return {
    getEntitlement,
    async getPlans() {
      if (['offline', 'plansFailed'].includes(outcome)) {
        throw new Error(`Scripted billing outcome "${outcome}"`);
      }
      return outcome === 'loading' ? new Promise(() => {}) : PLANS;
    },
    async purchase(productId) {
      switch (outcome) {
        case 'cancelled':
          return { status: 'cancelled' };
        case 'failed':
        case 'offline':
          return { status: 'failed' };
        case 'pending':
          grantProduct(productId, LATE_APPROVAL_MS).then(() =>
            listeners.forEach(listener => listener()),
          );
          return { status: 'pending' };
        default:
          return grantProduct(
            productId,
            outcome === 'delay' && LATE_APPROVAL_MS,
          );
      }
    },
    restore() {
      if (outcome === 'ok') {
        ownedProductId ??= PLANS[0].productId;
      }
      return getEntitlement();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
