import minBy from 'lodash/minBy';
import { STICKER_IDS } from '../content/stickers/stickerIds';

/** Bounds both the stored album and the number of views on a scene. */
export const MAXIMUM_SCENE_PLACEMENT_COUNT = 30;

/**
 * `counts` maps a sticker id to the copies earned. A placement is
 * `{ id, stickerId, sceneId, x, y }`, with its centre in stage units; later
 * placements are drawn on top.
 */
export const EMPTY_ALBUM = {
  counts: {},
  latestStickerId: null,
  placements: [],
};

export function countEarnedCopies({ counts }, stickerId) {
  return counts[stickerId] ?? 0;
}

/** Returns how many copies of `stickerId` are earned but not on a scene. */
export function countSpareCopies(album, stickerId) {
  const placed = album.placements.filter(
    placement => placement.stickerId === stickerId,
  );
  return countEarnedCopies(album, stickerId) - placed.length;
}

export function listScenePlacements({ placements }, sceneId) {
  return placements.filter(placement => placement.sceneId === sceneId);
}

export function isSceneFull(album, sceneId) {
  return (
    listScenePlacements(album, sceneId).length >= MAXIMUM_SCENE_PLACEMENT_COUNT
  );
}

/** Adds the next sticker. Once every sticker is earned, the order repeats with further copies. */
export function awardSticker(album) {
  const stickerId = minBy(STICKER_IDS, id => countEarnedCopies(album, id));
  return {
    ...album,
    counts: {
      ...album.counts,
      [stickerId]: countEarnedCopies(album, stickerId) + 1,
    },
    latestStickerId: stickerId,
  };
}

export function removePlacement(album, { id }) {
  const placements = album.placements.filter(other => other.id !== id);
  return { ...album, placements };
}

/**
 * Adds the placement, or moves the one with the same `id`. Returns `album`
 * unchanged when there is no spare copy or the scene is full.
 */
export function applyPlacement(album, { id, stickerId, sceneId, x, y }) {
  const remainder = removePlacement(album, { id });
  if (
    countSpareCopies(remainder, stickerId) === 0 ||
    isSceneFull(remainder, sceneId)
  ) {
    return album;
  }
  const placement = { id, stickerId, sceneId, x, y };
  return { ...album, placements: [...remainder.placements, placement] };
}
