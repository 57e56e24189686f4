import { createAction } from '@reduxjs/toolkit';
import { createProfileReducer } from './createProfileReducer';
import { createProfileSelector } from './selectors/profileSelectors';

/** Payload: `{ profileId, contentId, questionId }`. */
export const saveInterviewPosition = createAction('interview/savePosition');

/** Payload: `{ profileId, questionId, mark }`; `mark` is 'confident' or 'practiseAgain'. */
export const markInterviewQuestion = createAction('interview/markQuestion');

export const INTERVIEW_REDUCERS = {
  interviewPositions: createProfileReducer(
    {},
    {
      [saveInterviewPosition.type]: (positions, { contentId, questionId }) => ({
        ...positions,
        [contentId]: questionId,
      }),
    },
  ),
  interviewMarks: createProfileReducer(
    {},
    {
      [markInterviewQuestion.type]: (marks, { questionId, mark }) => ({
        ...marks,
        [questionId]: mark,
      }),
    },
  ),
};

export const selectInterviewPositions = createProfileSelector(
  'interviewPositions',
  {},
);
export const selectInterviewMarks = createProfileSelector('interviewMarks', {});
