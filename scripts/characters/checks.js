const { REDRAWN_STROKES } = require('./redrawnStrokes');
const { assignStrokes } = require('./strokeAssignment');

/* Each find*Problem function returns a description of the first problem, or null. */

const HAN_CHARACTERS = /\p{Script=Han}/gu;
const SYLLABLES = /[a-z]+\d?/g;

const listSyllables = jyutping => jyutping.match(SYLLABLES) ?? [];

/** The Bureau gives no reading for characters outside its main list; Unihan's stands in. */
function listAttestedReadings(row) {
  return listSyllables(row.jyutping_attested || row.unihan_cantonese);
}

function findSyllableProblem(char, syllable, tables) {
  const row = tables.characters[char];
  if (!row) {
    return `${char} is not in the Bureau's character list`;
  }
  const readings = listAttestedReadings(row);
  return readings.includes(syllable)
    ? null
    : `${char} is read ${readings.join(' or ')}, not ${syllable}`;
}

/**
 * Checks a word of the Bureau's word list against that list, and any other text
 * character by character. The list's copy keeps one reading of a one-character
 * word, so those count as other text.
 */
function findReadingProblem({ text, jyutping }, tables) {
  const chars = text.match(HAN_CHARACTERS) ?? [];
  const syllables = listSyllables(jyutping);
  if (chars.length !== syllables.length) {
    return `has ${chars.length} characters but ${syllables.length} syllables`;
  }
  const listedReadings = (tables.words[text] ?? [])
    .filter(row => row.jyutping)
    .flatMap(row => row.jyutping.split('/'))
    .map(reading => reading.trim());
  if (chars.length > 1 && listedReadings.length > 0) {
    return listedReadings.includes(syllables.join(' '))
      ? null
      : `is listed as ${listedReadings.join(' or ')}`;
  }
  const problems = chars.map((char, index) =>
    findSyllableProblem(char, syllables[index], tables),
  );
  return problems.find(Boolean) ?? null;
}

function hasBureauForm(char, candidate) {
  const form = candidate?.glyph_form_model_labelled;
  const isSameForm =
    form === 'same' || (form === 'minor' && char in REDRAWN_STROKES);
  return isSameForm && candidate.verdict !== 'not_usable';
}

function findOrderProblem(medians, boxRow) {
  if (!boxRow) {
    return 'has no reference stroke boxes';
  }
  const referenceBoxes = boxRow.boxes_in_edb_order
    .split(' ')
    .map(box => box.split(',').map(Number));
  const order = assignStrokes(medians, referenceBoxes);
  return order.every((boxIndex, index) => boxIndex === index)
    ? null
    : `has its strokes in the Bureau's order ${order.map(index => index + 1).join(' ')}`;
}

/** Checks the list membership, form, stroke count, stroke order and reading of a handwriting character. */
function findCharacterProblem({ char, jyutping, medians }, tables) {
  const row = tables.characters[char];
  if (!row?.key_stage) {
    return "is not in the Bureau's lexical list";
  }
  if (!hasBureauForm(char, tables.candidates[char])) {
    return "is not known to have the Bureau's form";
  }
  if (medians.length !== Number(row.stroke_count)) {
    return `has ${medians.length} strokes, expected ${row.stroke_count}`;
  }
  return (
    findOrderProblem(medians, tables.strokeBoxes[char]) ??
    findSyllableProblem(char, jyutping, tables)
  );
}

module.exports = { findCharacterProblem, findReadingProblem };
