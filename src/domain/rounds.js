import { sampleItems, shuffleItems } from '../utils/random';

/** Returns `question` with its choices in random order, unless their order has meaning. */
export function shuffleChoices(question, random) {
  return question.hasFixedChoiceOrder
    ? question
    : { ...question, choices: shuffleItems(question.choices, random) };
}

/**
 * Draws a round of different questions from the content `item`: `roundLength`
 * of them, or, if it has `roundSections`, `count` of each `section` in order.
 */
export function createRound(item, random) {
  const { roundLength, roundSections = [{ count: roundLength }] } = item;
  return roundSections
    .flatMap(({ section, count }) =>
      sampleItems(
        item.getQuestions().filter(question => question.section === section),
        count,
        random,
      ),
    )
    .map(question => shuffleChoices(question, random));
}
