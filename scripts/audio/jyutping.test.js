const { createCantoneseClip } = require('../../src/content/clips');
const { getJyutpingPhrases, getSpokenJyutping } = require('./jyutping');
const { READING_CORRECTIONS } = require('./readingCorrections');

const readText = (text, readings) =>
  getSpokenJyutping(createCantoneseClip(text, readings));

test.each([
  ['長大', 'zoeng2 daai6'],
  ['長短', 'coeng4 dyun2'],
  ['音樂', 'jam1 ngok6'],
  ['快樂', 'faai3 lok6'],
  ['數吓有幾多個吖', 'sou2 haa5 jau5 gei2 do1 go3 aa1'],
  ['數字', 'sou3 zi6'],
  ['聽到咩聲', 'teng1 dou2 me1 seng1'],
  ['呢關呢？', 'ni1 gwaan1 ne1'],
  ['五蚊', 'ng5 man1'],
  ['噉就啱喇', 'gam2 zau6 ngaam1 laa3'],
  ['咁快', 'gam3 faai3'],
])('reads %s as %s', (text, expected) => {
  expect(readText(text)).toBe(expected);
});

test('every correction is the reading of its own text', () => {
  const texts = Object.keys(READING_CORRECTIONS);
  expect(texts.map(text => readText(text))).toEqual(
    Object.values(READING_CORRECTIONS),
  );
});

test("a clip's reading overrides a longer dictionary word", () => {
  expect(readText('長大', { 長: 'coeng4' })).toBe('coeng4 daai6');
});

test("a clip's longer reading overrides its shorter one", () => {
  const readings = { 長大: 'zoeng2 daai6', 長: 'coeng4' };
  expect(readText('長大好長', readings)).toBe('zoeng2 daai6 hou2 coeng4');
});

test('a comma separates phrases and quotation marks do not', () => {
  expect(getJyutpingPhrases(createCantoneseClip('好，講「貓」！'))).toEqual([
    ['hou2'],
    ['gong2', 'maau1'],
  ]);
});

test.each([
  ['a digit', '有3個', undefined, 'Character "3"'],
  ['a Latin letter', '搵A', undefined, 'Character "A"'],
  ['a syllable with no tone', '貓', { 貓: 'maau' }, 'Invalid Jyutping'],
  ['too few syllables', '貓仔', { 貓仔: 'maau1' }, 'has 1 syllables'],
  ['only punctuation', '？', undefined, 'no Chinese character'],
])('rejects %s', (_, text, readings, message) => {
  expect(() => readText(text, readings)).toThrow(message);
});
