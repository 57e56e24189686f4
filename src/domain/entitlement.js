import dayjs from 'dayjs';

const GRACE_DAYS = 3;

/** Returns whether the cached `entitlement` unlocks premium content at `now`. */
export function isEntitlementValid(entitlement, now) {
  return (
    entitlement.active &&
    !dayjs(now).isAfter(dayjs(entitlement.expiresAt).add(GRACE_DAYS, 'day'))
  );
}
