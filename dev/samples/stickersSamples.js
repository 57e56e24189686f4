import times from 'lodash/times';
import { STICKER_IDS } from '../../src/content/stickers/stickerIds';
import { placeSticker } from '../../src/state/stickersSlice';
import {
  SAMPLE_PROFILE_ID,
  addSampleProfile,
  recordSampleSession,
} from './sampleActions';

const PLACEMENTS = [
  ['harbour', 'ferry', 200, 200],
  ['harbour', 'sun', 265, 45],
  ['harbour', 'cat', 80, 290],
  ['harbour', 'sailing_boat', 85, 190],
  ['harbour', 'aeroplane', 90, 50],
  ['teahouse', 'egg_tart', 105, 225],
  ['teahouse', 'grandmother', 245, 150],
].map(([sceneId, stickerId, x, y]) =>
  placeSticker({ profileId: SAMPLE_PROFILE_ID, sceneId, stickerId, x, y }),
);

function earnStickers(options, stickerCount) {
  return [
    addSampleProfile(options),
    ...times(stickerCount, () =>
      recordSampleSession({ contentId: null, stars: 2, endedAt: options.now }),
    ),
  ];
}

export const STICKERS_SAMPLES = {
  firstStickers: options => earnStickers(options, 3),
  placedStickers: options => [...earnStickers(options, 16), ...PLACEMENTS],
  allStickers: options => [
    ...earnStickers(options, STICKER_IDS.length + 8),
    ...PLACEMENTS,
  ],
};
