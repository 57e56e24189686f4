const { findCharacterProblem, findReadingProblem } = require('./checks');
const { buildGeometry } = require('./geometry');

const createRow = (readings, fields) => ({
  key_stage: 'KS1',
  jyutping_attested: readings,
  ...fields,
});

const TABLES = {
  characters: {
    二: createRow('ji6', { stroke_count: '2' }),
    長: createRow('coeng4 zoeng2'),
    大: createRow('daai6'),
    蚪: createRow('', { key_stage: '', unihan_cantonese: 'dau2' }),
  },
  words: {
    長大: [{ jyutping: 'zoeng2 daai6' }],
    長: [{ jyutping: 'zoeng2' }],
  },
  candidates: {
    二: { verdict: 'usable_as_is', glyph_form_model_labelled: 'same' },
  },
  // A short bar above a long one.
  strokeBoxes: { 二: { boxes_in_edb_order: '20,0,80,15 0,85,100,100' } },
};
const TWO = { char: '二', jyutping: 'ji6', ...buildGeometry('二') };

describe('findCharacterProblem', () => {
  test('passes a correct character', () => {
    expect(findCharacterProblem(TWO, TABLES)).toBeNull();
  });

  test.each([
    ['swapped strokes', { medians: [...TWO.medians].reverse() }, /order 2 1/],
    [
      'a missing stroke',
      { medians: TWO.medians.slice(1) },
      /1 strokes, expected 2/,
    ],
    ['a wrong tone', { jyutping: 'ji2' }, /ji6, not ji2/],
    ['a character outside the lexical list', { char: '蚪' }, /lexical list/],
    ['a form that was not compared', { char: '大' }, /form/],
  ])('reports %s', (_, change, expected) => {
    expect(findCharacterProblem({ ...TWO, ...change }, TABLES)).toMatch(
      expected,
    );
  });
});

describe('findReadingProblem', () => {
  test.each([
    ['a listed word', '長大', 'zoeng2 daai6'],
    ['any attested reading of one character', '長', 'coeng4'],
    ['unlisted text with punctuation', '大，長。', 'daai6 coeng4'],
    ["Unihan's reading where the Bureau has none", '蚪', 'dau2'],
  ])('passes %s', (_, text, jyutping) => {
    expect(findReadingProblem({ text, jyutping }, TABLES)).toBeNull();
  });

  test.each([
    [
      'another reading of a listed word',
      '長大',
      'coeng4 daai6',
      /listed as zoeng2 daai6/,
    ],
    ['an unattested syllable', '大二', 'daai2 ji6', /daai6, not daai2/],
    ['a missing syllable', '長大', 'zoeng2', /2 characters but 1 syllables/],
    [
      'an unlisted character',
      '說',
      'syut3',
      /not in the Bureau's character list/,
    ],
  ])('reports %s', (_, text, jyutping, expected) => {
    expect(findReadingProblem({ text, jyutping }, TABLES)).toMatch(expected);
  });
});
