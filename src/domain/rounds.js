import { sampleItems, shuffleItems } from '../utils/random';

/** Returns `question` with its choices in random order, unless their order has meaning. */
export function shuffleChoices(question, random) {
  return question.hasFixedChoiceOrder
    ? question
    : { ...question, choices: shuffleItems(question.choices, random) };
}

/** Draws a round of `questionCount` different questions from `questions`. */
export function createRound(questions, questionCount, random) {
  return sampleItems(questions, questionCount, random).map(question =>
    shuffleChoices(question, random),
  );
}
