import { createCantoneseClip } from '../../clips';
import { createNumberChoices } from '../../questionParts';
import { getNumberWord } from '../../vocabulary';
import { CHOICE_COUNT } from '../cardQuestions';
import { drawLatin } from '../drawings';

const LARGEST_NUMBER_WORD = 20;

/** Returns the clip of `value`: 0 to 20, or a multiple of ten up to 100. */
export function getNumberClip(value) {
  if (value <= LARGEST_NUMBER_WORD) {
    return getNumberWord(value).chineseAudio;
  }
  return createCantoneseClip(
    value === 100 ? '一百' : `${getNumberWord(value / 10).chinese}十`,
  );
}

/** Returns a choice that shows the numeral alone. */
function createNumeralChoice(value) {
  return {
    id: value,
    drawing: drawLatin(value),
    label: { zhHant: String(value), en: String(value) },
    audio: getNumberClip(value),
  };
}

/** Returns the `choices` and `answerId` fields for `value` and its neighbours up to `maximum`. */
export function createNumberAnswer(value, maximum, random) {
  return {
    answerId: value,
    choices: createNumberChoices({
      value,
      maximum,
      choiceCount: CHOICE_COUNT,
      random,
    }),
  };
}

/** Like createNumberAnswer, with bare numerals that are multiples of `step`. */
export function createNumeralAnswer({ value, maximum, step = 1, random }) {
  const { choices } = createNumberAnswer(value / step, maximum / step, random);
  return {
    answerId: value,
    choices: choices.map(({ id }) => createNumeralChoice(id * step)),
  };
}
