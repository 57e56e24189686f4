import { useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { createAttempt } from '../../../domain/attempts';
import { scoreRound } from '../../../domain/scoring';
import { useServices } from '../../../hooks/useServices';
import { recordAttempt, recordSession } from '../../../state/progressSlices';
import { selectActiveProfileId } from '../../../state/selectors/profileSelectors';
import { selectWeakItems } from '../../../state/selectors/progressSelectors';

/** After a miss, further answers within this time are the same touch: a second finger or a bounce. */
const MISS_DEBOUNCE_MS = 500;

const QUESTION_START = {
  isCorrect: false,
  missCount: 0,
  lastResponse: null,
  lastMissAt: -Infinity,
};

/**
 * Runs one round of `questions` and records it. The session is written with
 * the last right answer, so leaving during the celebration loses nothing.
 */
export function useRound({ questions, contentId }) {
  const { dispatch, getState } = useStore();
  const profileId = useSelector(selectActiveProfileId);
  const { getTime } = useServices();
  const [round, setRound] = useState(() => ({
    ...QUESTION_START,
    questionIndex: 0,
    firstTryCount: 0,
    startedAt: getTime(),
    result: null,
  }));
  // Taps can arrive faster than renders, so they are checked against this copy.
  const roundRef = useRef(round);

  const updateRound = changes => {
    roundRef.current = { ...roundRef.current, ...changes };
    setRound(roundRef.current);
  };

  const finishRound = endedAt => {
    const { firstTryCount, startedAt } = roundRef.current;
    const result = scoreRound({
      firstTryCount,
      questionCount: questions.length,
    });
    dispatch(
      recordSession({ profileId, contentId, ...result, startedAt, endedAt }),
    );
    updateRound({ result });
  };

  /** Judges and records `response`. Returns the attempt, or null if it was ignored. */
  const submitResponse = (response, { isAudioMissing }) => {
    const { questionIndex, isCorrect, missCount, lastMissAt, firstTryCount } =
      roundRef.current;
    const at = getTime();
    if (isCorrect || Math.abs(at - lastMissAt) < MISS_DEBOUNCE_MS) {
      return null;
    }
    const attempt = createAttempt({
      question: questions[questionIndex],
      response,
      missCount,
      isAudioMissing,
      weakItems: selectWeakItems(getState()),
      at,
    });
    dispatch(recordAttempt({ profileId, ...attempt }));
    updateRound({
      lastResponse: response,
      ...(attempt.correct
        ? {
            isCorrect: true,
            firstTryCount: firstTryCount + (attempt.firstTry ? 1 : 0),
          }
        : { missCount: missCount + 1, lastMissAt: at }),
    });
    if (attempt.correct && questionIndex === questions.length - 1) {
      finishRound(at);
    }
    return attempt;
  };

  const advanceRound = () =>
    updateRound({
      ...QUESTION_START,
      questionIndex: roundRef.current.questionIndex + 1,
    });

  return { round, submitResponse, advanceRound };
}
