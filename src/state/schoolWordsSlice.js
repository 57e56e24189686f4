import { createAction } from '@reduxjs/toolkit';
import { createProfileReducer } from './createProfileReducer';
import { createProfileSelector } from './selectors/profileSelectors';

const EMPTY_LIST = { texts: [] };

/**
 * Payload: `{ profileId, texts }`. Words are stored as text, so that those the
 * vocabulary lacks are kept, and are recognised once a release adds them.
 */
export const saveSchoolWordList = createAction('schoolWordList/save');

export const SCHOOL_WORDS_REDUCERS = {
  schoolWordList: createProfileReducer(EMPTY_LIST, {
    [saveSchoolWordList.type]: (list, { texts }) => ({ texts }),
  }),
};

export const selectSchoolWordList = createProfileSelector(
  'schoolWordList',
  EMPTY_LIST,
);
