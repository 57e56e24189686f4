import { findContentItem } from '../../src/content/catalog';
import { getContentIdOfQuestion } from '../../src/content/defineQuestionSet';

/** Returns the content items that the `steps` of a plan open. */
export function listPlannedItems(steps) {
  return steps
    .flatMap(
      ({ params }) =>
        params.questionIds?.map(getContentIdOfQuestion) ?? [params.contentId],
    )
    .map(findContentItem);
}

/** Returns those of `items` that have the child trace, spell or type. */
export function listWritingItems(items) {
  const isWritten = ({ interaction }) =>
    ['spellWords', 'typeWord'].includes(interaction);
  return items.filter(
    item => item.kind === 'character' || item.getQuestions?.().some(isWritten),
  );
}
