import { sampleItems } from '../../utils/random';
import { findHandwritingCharacter } from '../characters/handwritingCharacters';
import { createCantoneseClip } from '../clips';

/** Returns the choice for `char`. `jyutping` defaults to that of the handwriting character. */
export function createCharacterChoice(
  char,
  jyutping = findHandwritingCharacter(char).jyutping,
) {
  return {
    id: char,
    chinese: char,
    jyutping,
    label: { zhHant: char, en: char },
    audio: createCantoneseClip(char, { [char]: jyutping }),
  };
}

export function createCharacterItem(char) {
  return { type: 'char', id: char };
}

/** Returns a choice's syllable without its tone. A radical has no reading, so its id stands in. */
function getSyllable({ id, jyutping }) {
  return jyutping?.slice(0, -1) ?? id;
}

/** Returns up to `count` of `candidates` that differ from all `excludedChoices` by more than a tone. */
export function sampleDistractors({
  candidates,
  excludedChoices,
  count,
  random,
}) {
  const excludedSyllables = excludedChoices.map(getSyllable);
  return sampleItems(
    candidates.filter(
      candidate => !excludedSyllables.includes(getSyllable(candidate)),
    ),
    count,
    random,
  );
}

/** Returns `parts` as slots. Those at `gapIndexes` are for the child to fill. */
export function createSlots(parts, gapIndexes) {
  return parts.map((part, index) => ({
    ...part,
    isGap: gapIndexes.includes(index),
  }));
}

export function listGaps(slots) {
  return slots.filter(slot => slot.isGap);
}

/** One gap is answered with a choice id, and several with a list of ids that `listRule` judges. */
export function createSlotAnswer(slots, listRule) {
  const ids = listGaps(slots).map(({ id }) => id);
  return ids.length === 1
    ? { rule: 'equals', value: ids[0] }
    : { rule: listRule, value: ids };
}
