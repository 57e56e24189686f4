import { createAction } from '@reduxjs/toolkit';
import { createProfileReducer } from './createProfileReducer';
import { createProfileSelector } from './selectors/profileSelectors';

/** Payload: `{ profileId, pageId, fills }`; `fills` maps region ids to colour ids. */
export const saveColouring = createAction('artToys/saveColouring');

export const ART_TOYS_REDUCERS = {
  colourings: createProfileReducer(
    {},
    {
      [saveColouring.type]: (colourings, { pageId, fills }) => ({
        ...colourings,
        [pageId]: fills,
      }),
    },
  ),
};

export const selectColourings = createProfileSelector('colourings', {});
