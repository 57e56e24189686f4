import dayjs from 'dayjs';
import { PRODUCT_PERIOD_UNITS } from '../config/subscription';

const GRACE_DAYS = 3;

/** Google Play tells the client no expiry, so one billing period from the last check stands in. */
function getExpiry({ productId, expiresAt, checkedAt }) {
  return expiresAt === null
    ? dayjs(checkedAt).add(1, PRODUCT_PERIOD_UNITS[productId])
    : dayjs(expiresAt);
}

/** Returns whether the cached `entitlement` unlocks premium content at `now`. */
export function isEntitlementValid(entitlement, now) {
  return (
    entitlement.active &&
    now <= getExpiry(entitlement).add(GRACE_DAYS, 'day').valueOf()
  );
}

/** Returns 'subscribed', 'expired' or 'free'. */
export function getSubscriptionStatus(entitlement, now) {
  if (isEntitlementValid(entitlement, now)) {
    return 'subscribed';
  }
  return entitlement.productId === null ? 'free' : 'expired';
}
