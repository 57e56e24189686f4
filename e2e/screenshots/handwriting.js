require('../../scripts/shared/registerBabel');
const { getStrokeData } = require('../../src/content/characters');
const { getLetterStrokeData } = require('../../src/content/letters');
const {
  dispatchTouch,
  tapTestId,
  waitForTestId,
} = require('../support/gestures');
const { createScreenQuery } = require('../support/player');
const {
  convertPoints,
  drawStrokes,
  writeFirstPass,
  writeGlyph,
} = require('../support/tracing');

/** A screenshot of the pad on the first of `chars`, after `act(page, medians)`. */
function createPadScreenshot(screen, getData) {
  return (name, chars, act) => ({
    name: `handwriting-${name}`,
    query: createScreenQuery(screen, { characters: [...chars] }),
    prepare: page => act(page, getData(chars[0]).medians),
  });
}
const showCharacter = createPadScreenshot('HandwritingPad', getStrokeData);
const showLetter = createPadScreenshot('LetterPad', getLetterStrokeData);

const waitForTracing = page => waitForTestId(page, 'pad-tracing');

async function holdFourthStroke(page, medians) {
  await drawStrokes(page, medians.slice(0, 3));
  const [start, ...rest] = await convertPoints(page, medians[3].slice(0, -2));
  await dispatchTouch(page, 'touchStart', [start]);
  for (const point of rest) {
    await dispatchTouch(page, 'touchMove', [point]);
  }
}

async function openPicker(page, medians) {
  await writeGlyph(page, medians);
  await tapTestId(page, 'next-glyph');
  await tapTestId(page, 'choose-glyph');
}

async function completeSet(page, medians) {
  await writeGlyph(page, medians);
  await tapTestId(page, 'next-glyph');
  await waitForTestId(page, 'set-complete');
}

module.exports = [
  {
    name: 'handwriting-character-sets',
    query: { sample: 'free', screen: 'HandwritingSets' },
  },
  showCharacter('character-demonstration', '鐘', page =>
    page.waitForTimeout(3500),
  ),
  showCharacter('character-tracing', '羊', holdFourthStroke),
  showCharacter('character-hint', '木', (page, medians) =>
    drawStrokes(page, [medians[1]]),
  ),
  showCharacter('character-assistance', '弟', (page, medians) =>
    drawStrokes(page, Array(3).fill(medians[5])),
  ),
  showCharacter('character-faded', '上', writeFirstPass),
  showCharacter('character-complete', '山', writeGlyph),
  showCharacter('character-picker', '一二三四五六七八九十', openPicker),
  showCharacter('character-set-complete', '人', completeSet),
  {
    name: 'handwriting-character-empty',
    query: createScreenQuery('HandwritingPad', { characters: ['花'] }),
  },
  {
    name: 'handwriting-letter-sets',
    query: { sample: 'premium', screen: 'LetterSets' },
  },
  showLetter('letter-tracing', 'g', waitForTracing),
  showLetter('letter-capital', 'W', waitForTracing),
  showLetter('letter-word', 'q', page => tapTestId(page, 'glyph-details')),
  showLetter('letter-picker', 'litujy', openPicker),
];
