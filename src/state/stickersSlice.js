import { createAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import {
  EMPTY_ALBUM,
  applyPlacement,
  awardSticker,
  removePlacement,
} from '../domain/stickers';
import { createProfileReducer } from './createProfileReducer';
import { recordSession } from './progressSlices';
import { createProfileSelector } from './selectors/profileSelectors';

/** Payload: `{ profileId, stickerId, sceneId, x, y }`, plus the placement's `id` to move it. */
export const placeSticker = createAction('stickers/place', placement => ({
  payload: { ...placement, id: placement.id ?? createUuid() },
}));

/** Returns the placement `id` to its sheet. Payload: `{ profileId, id }`. */
export const removeSticker = createAction('stickers/remove');

export const STICKERS_REDUCERS = {
  stickers: createProfileReducer(EMPTY_ALBUM, {
    [recordSession.type]: awardSticker,
    [placeSticker.type]: applyPlacement,
    [removeSticker.type]: removePlacement,
  }),
};

export const selectAlbum = createProfileSelector('stickers', EMPTY_ALBUM);
