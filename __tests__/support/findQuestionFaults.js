import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { isCorrectResponse } from '../../src/domain/answers';

const MAXIMUM_PROMPT_LENGTHS = { zhHant: 32, en: 80 };
const LEARNING_ITEM_TYPES = ['char', 'sound', 'word', 'skill'];

const hasDuplicates = values => new Set(values).size < values.length;
const isBilingual = text => Boolean(text?.zhHant && text?.en);

/** A single-choice question is answered with the id of one of its cards. */
function isSingleChoice({ answer, choices }) {
  return (
    answer.rule === 'equals' && choices.some(({ id }) => id === answer.value)
  );
}

/** Returns what is wrong with `question`, as a list of descriptions. */
export function findQuestionFaults(question) {
  const {
    prompt,
    promptAudio,
    choices,
    answer,
    learningItem,
    partLearningItems,
  } = question;
  const cards = isSingleChoice(question) ? choices : [];
  const appearances = cards.map(card =>
    JSON.stringify(omit(card, 'id', 'label', 'audio')),
  );
  const faults = {
    'the prompt is not in both languages': !isBilingual(prompt),
    'the prompt is too long for its bubble': Object.entries(
      MAXIMUM_PROMPT_LENGTHS,
    ).some(([language, length]) => prompt[language]?.length > length),
    'the prompt is not spoken in Cantonese': promptAudio?.voice !== 'cantonese',
    'choice ids repeat': hasDuplicates(choices.map(({ id }) => id)),
    'a choice has no label in both languages': !choices.every(({ label }) =>
      isBilingual(label),
    ),
    'two cards look the same': hasDuplicates(
      appearances.filter(appearance => appearance !== '{}'),
    ),
    'the number of right cards is not one':
      cards.length > 0 &&
      cards.filter(({ id }) => isCorrectResponse(question, id)).length !== 1,
    'the only card is the answer': cards.length === 1,
    'the learning item is invalid':
      !LEARNING_ITEM_TYPES.includes(learningItem?.type) || !learningItem.id,
    'the learning items of the parts are not keyed like the answer':
      Boolean(partLearningItems) &&
      !isEqual(Object.keys(partLearningItems), Object.keys(answer.value)),
    'the skill has no name or home tip':
      learningItem?.type === 'skill' &&
      ![learningItem.name, learningItem.homeTip].every(isBilingual),
  };
  return Object.keys(faults).filter(description => faults[description]);
}
