/** Builds a question in which `choices`, given in the right order, are dragged into that order. */
export function createOrderQuestion({ choices, ...fields }) {
  const choiceIds = choices.map(({ id }) => id);
  return {
    key: choiceIds.join('-'),
    interaction: 'orderItems',
    choices,
    answer: { rule: 'equals', value: choiceIds },
    ...fields,
  };
}
