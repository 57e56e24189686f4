const fs = require('node:fs');
const { createContentExport } = require('./contentExport');

const CONTENT = createContentExport();

test('no section is empty', () => {
  expect(
    Object.keys(CONTENT).filter(name => CONTENT[name].length === 0),
  ).toEqual([]);
});

test('every path in the export is a file of the repository', () => {
  const filePaths = new Set(
    JSON.stringify(CONTENT).match(/src\/assets\/[^"]+/g),
  );

  expect([...filePaths].filter(filePath => !fs.existsSync(filePath))).toEqual(
    [],
  );
});

test('a question has its caption, speech, reading and answer', () => {
  const question = CONTENT.questions.find(
    ({ id }) => id === 'identify-hidden-picture.N.1/sheep',
  );

  expect(question).toMatchObject({
    promptText: '誰在咩咩叫？',
    spokenText: '抹吓個窗。邊個咩咩叫呀？',
    spokenJyutping: 'maat3 haa5 go3 coeng1 bin1 go3 me1 me1 giu3 aa3',
    promptAudio: expect.stringMatching(/\.mp3$/),
    illustration: 'src/assets/illustrations/vocabulary/animals/sheep.webp',
    answer: { rule: 'equals', value: 'sheep' },
  });
});

test('every question belongs to an exported item', () => {
  const itemIds = new Set(CONTENT.contentItems.map(({ id }) => id));

  expect(
    CONTENT.questions.filter(({ contentId }) => !itemIds.has(contentId)),
  ).toEqual([]);
});
