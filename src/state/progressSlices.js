import { createAction } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';
import { applyDailyScore, getLocalDate } from '../domain/dailyScores';
import { INITIAL_LADDER, applyLadderAttempt } from '../domain/ladder';
import { applyResult } from '../domain/scoring';
import { applyWeakItemAttempt } from '../domain/weakItems';
import { createProfileReducer } from './createProfileReducer';

const ATTEMPT_LOG_LENGTH = 100;
const SESSION_LOG_LENGTH = 100;

const ATTEMPT_FIELDS = ['id', 'questionId', 'correct', 'firstTry', 'at'];
const SESSION_FIELDS = [
  'id',
  'contentId',
  'stars',
  'score',
  'startedAt',
  'endedAt',
];

/** Payload: `profileId` and the result of createAttempt. */
export const recordAttempt = createAction(
  'progress/recordAttempt',
  attempt => ({ payload: { id: createUuid(), ...attempt } }),
);

/**
 * Payload: `{ profileId, contentId, stars, score, startedAt, endedAt }`.
 * `contentId` is null for a review set, which has no result of its own.
 */
export const recordSession = createAction(
  'progress/recordSession',
  session => ({
    payload: {
      id: createUuid(),
      date: getLocalDate(session.endedAt),
      ...session,
    },
  }),
);

/** Completes unscored content. Payload: `{ profileId, contentId, endedAt }`. */
export const recordCompletion = createAction('progress/recordCompletion');

function applyAttemptToLadders(ladders, { ladder, correct, firstTry }) {
  if (!ladder) {
    return ladders;
  }
  const { subject, level } = ladder;
  return {
    ...ladders,
    [subject]: applyLadderAttempt(ladders[subject] ?? INITIAL_LADDER, {
      level,
      correct,
      firstTry,
    }),
  };
}

export const PROGRESS_REDUCERS = {
  results: createProfileReducer(
    {},
    {
      [recordSession.type]: (results, session) =>
        session.contentId ? applyResult(results, session) : results,
      [recordCompletion.type]: applyResult,
    },
  ),
  dailyScores: createProfileReducer(
    {},
    { [recordSession.type]: applyDailyScore },
  ),
  weakItems: createProfileReducer(
    {},
    { [recordAttempt.type]: applyWeakItemAttempt },
  ),
  ladders: createProfileReducer(
    {},
    { [recordAttempt.type]: applyAttemptToLadders },
  ),
  attempts: createProfileReducer([], {
    [recordAttempt.type]: (log, attempt) =>
      [...log, pick(attempt, ATTEMPT_FIELDS)].slice(-ATTEMPT_LOG_LENGTH),
  }),
  sessions: createProfileReducer([], {
    [recordSession.type]: (log, session) =>
      [...log, pick(session, SESSION_FIELDS)].slice(-SESSION_LOG_LENGTH),
  }),
};
