import { AVATARS } from '../../src/content/avatars';
import { getContentItems } from '../../src/content/catalog';
import { COURSE_GAMES } from '../../src/content/courses';
import { switchProfile } from '../../src/state/profilesSlice';
import {
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  grantSamplePremium,
  recordSampleSession,
} from './sampleActions';

const SIBLING_NICKNAMES = ['Ka Ho', '陳𠮷嘉', 'Christabelle', '晴晴', 'Arjun'];

function createProgress({ classLevel, now }) {
  return COURSE_GAMES.slice(0, 2).map((game, index) =>
    recordSampleSession({
      contentId: `${game.id}.${classLevel}.1`,
      stars: 3 - index,
      endedAt: now,
    }),
  );
}

function createFamily(options, siblingCount) {
  return [
    addSampleProfile(options),
    ...createProgress(options),
    ...SIBLING_NICKNAMES.slice(0, siblingCount).map((nickname, index) =>
      addSampleProfile({
        ...options,
        id: `sibling${index + 1}`,
        nickname,
        avatarId: AVATARS[index + 1].id,
      }),
    ),
    switchProfile(SAMPLE_PROFILE_ID),
  ];
}

export const CORE_SAMPLES = {
  empty: () => [],
  free: options => [addSampleProfile(options)],
  premium: options => [
    addSampleProfile(options),
    grantSamplePremium(options.now),
  ],
  allPlayed: options => [
    addSampleProfile(options),
    grantSamplePremium(options.now),
    ...getContentItems().map(({ id }) =>
      recordSampleSession({ contentId: id, stars: 3, endedAt: options.now }),
    ),
  ],
  progress: options => createFamily(options, 0),
  siblings: options => createFamily(options, 1),
  fullFamily: options => createFamily(options, SIBLING_NICKNAMES.length),
};
