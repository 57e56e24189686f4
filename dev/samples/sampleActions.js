import { setEntitlement } from '../../src/state/entitlementSlice';
import { addProfile } from '../../src/state/profilesSlice';
import { recordSession } from '../../src/state/progressSlices';

export const SAMPLE_PROFILE_ID = 'mei';
export const DAY_MS = 24 * 60 * 60 * 1000;

export function addSampleProfile({ now, ...fields }) {
  return addProfile({
    id: SAMPLE_PROFILE_ID,
    nickname: '美美',
    avatarId: 'avatar_girl_bunches',
    classLevel: 'K2',
    createdAt: now,
    ...fields,
  });
}

export function grantSamplePremium(now) {
  return setEntitlement({
    active: true,
    productId: 'sub_year',
    expiresAt: now + 300 * DAY_MS,
    checkedAt: now,
  });
}

export function recordSampleSession({ endedAt, stars, ...fields }) {
  return recordSession({
    profileId: SAMPLE_PROFILE_ID,
    stars,
    score: [0, 50, 80, 100][stars],
    startedAt: endedAt,
    endedAt,
    ...fields,
  });
}
