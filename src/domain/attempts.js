import { isCorrectResponse } from './answers';

/** Returns which choice was picked for which, where that can show a confusion. */
function describeChoice({ answer, learningItem }, response) {
  const isSingleChoice =
    answer.rule === 'equals' && typeof answer.value === 'string';
  return isSingleChoice && learningItem.type !== 'skill'
    ? { expectedId: answer.value, chosenId: response }
    : null;
}

/** Judges `response` and returns everything that progress tracking needs to know of it. */
export function createAttempt({
  question,
  response,
  missCount,
  isAudioMissing,
  at,
}) {
  const { learningItem, ladderLevel, subject } = question;
  return {
    questionId: question.id,
    correct: isCorrectResponse(question, response),
    firstTry: missCount === 0,
    at,
    learningItem: { type: learningItem.type, id: learningItem.id },
    choice: describeChoice(question, response),
    // Without audio the screen shows `fallbackPrompt`, which gives the answer away.
    hasMasteryCredit: !(isAudioMissing && question.fallbackPrompt),
    ladder: ladderLevel ? { subject, level: ladderLevel } : null,
  };
}
