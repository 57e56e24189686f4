const {
  createCantoneseClip,
  createEffectClip,
  createEnglishClip,
} = require('../../../src/content/clips');
const { createScriptRows, formatScript } = require('./recordingScript');

function createEntry(tier, texts) {
  const questions = texts.map(text => ({ audio: createCantoneseClip(text) }));
  return { item: { tier }, questions };
}

function createRows({ modules = [], entries = [], commonContent = [] }) {
  return createScriptRows({
    modules: [commonContent, ...modules],
    entries,
    commonContent,
    recordingIndex: {},
  });
}

test('orders common clips, then the free tier, then by question count', () => {
  const rows = createRows({
    commonContent: [createCantoneseClip('好')],
    entries: [
      createEntry('premium', ['馬', '馬', '馬']),
      createEntry('free', ['狗', '貓', '貓']),
    ],
  });
  expect(rows.map(row => row.text)).toEqual(['好', '貓', '狗', '馬']);
});

test('omits sound effects', () => {
  expect(createRows({ modules: [createEffectClip('pop')] })).toEqual([]);
});

test('starts with a byte order mark and the header', () => {
  expect(formatScript([])).toMatch(/^\uFEFFClip id,Language,Text,/);
});

test('escapes text that a spreadsheet would evaluate as a formula', () => {
  const rows = createRows({ modules: [createEnglishClip('-at', 'æt')] });
  expect(formatScript(rows)).toContain(",English,'-at,æt,");
});
