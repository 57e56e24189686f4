import { getSpokenJyutping } from '../../scripts/audio/jyutping';
import { GLOSSARY } from '../../src/content/stories/chinese/glossary';
import { CHINESE_STORIES } from '../../src/content/stories/chinese/stories';
import { TAUGHT_READINGS } from '../../src/content/stories/chinese/taughtReadings';

const PAGES = CHINESE_STORIES.flatMap(story => story.pages);
const WORDS = PAGES.flatMap(page => page.words);
const COLLOQUIAL_CHARACTERS = /[嘅咗喺佢唔喇哋嚟冇啲㗎]/;
const MAXIMUM_PAGE_WORD_COUNT = 14;

const listTexts = entries => entries.map(({ text }) => text);

test('the story house has the eight stories of the curriculum', () => {
  expect(CHINESE_STORIES.map(story => story.title.zhHant)).toEqual([
    '第一天上學',
    '和婆婆飲茶',
    '叮叮去哪裏',
    '打風的一天',
    '誰的雨傘',
    '我的利是',
    '小小龍舟手',
    '月亮跟我回家',
  ]);
});

test('every story has at least six pages', () => {
  expect(CHINESE_STORIES.filter(story => story.pages.length < 6)).toEqual([]);
});

test('only the first story is free', () => {
  expect(CHINESE_STORIES.filter(story => story.tier === 'free')).toEqual([
    CHINESE_STORIES[0],
  ]);
});

test('every page has its own illustration', () => {
  expect(new Set(PAGES.map(page => page.illustration)).size).toBe(PAGES.length);
});

test('no page has more words than a small phone shows', () => {
  const longPages = PAGES.filter(
    page => page.words.length > MAXIMUM_PAGE_WORD_COUNT,
  );
  expect(listTexts(longPages)).toEqual([]);
});

test('printed text is written Chinese', () => {
  const colloquialPages = PAGES.filter(page =>
    COLLOQUIAL_CHARACTERS.test(page.text),
  );
  expect(listTexts(colloquialPages)).toEqual([]);
});

test("a page's clip reads exactly the printed words", () => {
  const printedTexts = PAGES.map(({ words }) =>
    words.map(word => word.prefix + word.text + word.suffix).join(''),
  );
  expect(PAGES.map(page => page.audio.text)).toEqual(printedTexts);
});

test("a page's clip is built from the Jyutping of its words", () => {
  expect(PAGES.map(page => getSpokenJyutping(page.audio))).toEqual(
    PAGES.map(page => page.words.map(word => word.jyutping).join(' ')),
  );
});

test("a word's clip is built from the Jyutping shown", () => {
  expect(WORDS.map(word => getSpokenJyutping(word.audio))).toEqual(
    WORDS.map(word => word.jyutping),
  );
});

test('every word is submitted for verification', () => {
  expect(listTexts(TAUGHT_READINGS)).toEqual(
    expect.arrayContaining(listTexts(WORDS)),
  );
});

test('the glossary has no unused word', () => {
  const storyText = [
    ...CHINESE_STORIES.map(story => story.title.zhHant),
    ...listTexts(PAGES),
  ].join('');
  expect(
    Object.keys(GLOSSARY).filter(text => !storyText.includes(text)),
  ).toEqual([]);
});

describe.each([
  ['長大', 'zoeng2 daai6'],
  ['長短', 'coeng4 dyun2'],
  ['音樂', 'jam1 ngok6'],
  ['快樂', 'faai3 lok6'],
])('the polyphonic word %s', (text, jyutping) => {
  const word = WORDS.find(candidate => candidate.text === text);

  test(`is shown as ${jyutping}`, () => {
    expect(word.jyutping).toBe(jyutping);
  });

  test(`is spoken as ${jyutping} alone`, () => {
    expect(getSpokenJyutping(word.audio)).toBe(jyutping);
  });

  test(`is spoken as ${jyutping} in its page`, () => {
    const { audio } = PAGES.find(page => page.words.includes(word));
    expect(getSpokenJyutping(audio)).toContain(jyutping);
  });
});
