import fc from 'fast-check';
import { WORDS } from '../content/vocabulary';
import {
  formatWordList,
  parseStoredWord,
  parseWordList,
} from './wordListParsing';

const PROPERTY_OPTIONS = { seed: 10, numRuns: 150 };
const SEPARATORS = [...'\n\t,、，。；;/•', '\r\n', ' - ', ', '];

/** Returns the entries' texts, with "?" after each unknown word. */
function describeEntries(text) {
  return parseWordList(text)
    .map(entry => (entry.word ? entry.text : `${entry.text}?`))
    .join('|');
}

test.each([...SEPARATORS, ' ', '\u3000'])('%j separates words', separator => {
  expect(describeEntries(['貓', '狗', 'cat', 'dog'].join(separator))).toBe(
    '貓|狗|cat|dog',
  );
});

test.each([
  '1. 蘋果 2. cat',
  '1.蘋果2.cat',
  '(1)蘋果(2)cat',
  '（１）蘋果\n（２）cat',
  '①蘋果 ②cat',
  '1、蘋果\n2、cat',
  '一、蘋果\n二、cat',
  '一、蘋果 二、cat',
  '一、蘋果 cat',
  '（一）蘋果（二）cat',
  'a) 蘋果\nb) cat',
  '- 蘋果\n* cat',
])('the list markers of %j are not words', text => {
  expect(describeEntries(text)).toBe('蘋果|cat');
});

test.each([
  ['一、二、三', '一|二|三'],
  ['一、二', '一|二'],
  ['一、 二、 三、 四', '一|二|三|四'],
  ['一、二、三\n四、五、六', '一|二|三|四|五|六'],
  ['一、山、水', '一|山|水'],
  ['十、蘋果', '十|蘋果'],
  ['1. 一 2. 二', '一|二'],
  ['一、貓\n二、十\n三、狗', '貓|十|狗'],
])('the number words of %j are kept', (text, expected) => {
  expect(describeEntries(text)).toBe(expected);
});

test.each([
  ['APPLE Dog', 'apple|dog'],
  ['ａｐｐｌｅ　ＤＯＧ', 'apple|dog'],
  ['cats boxes cherries leaves mice', 'cat|box|cherry|leaf|mouse'],
  ['shoe short glass', 'shoes|short?|glass?'],
  ['cat ice cream dog', 'cat|ice cream|dog'],
  ['Ice-creams, t shirt, school bag', 'ice cream|T-shirt|schoolbag'],
  ['star fish', 'star|fish'],
  ['fish, ball', 'fish|ball'],
  ['don’t constructor', "don't?|constructor?"],
])('the English %j is read as %j', (text, expected) => {
  expect(describeEntries(text)).toBe(expected);
});

test.each([
  ['麵包 床 糉子 鞦韆', '麪包|牀|粽子|秋千'],
  ['說話 説話 裡面 裏面', '說話?|裡面?'],
  ['士多啤梨 雪櫃', '草莓|冰箱'],
  ['面 鐘', '面|鐘'],
  ['蘋果香蕉西瓜', '蘋果|香蕉|西瓜'],
  ['貓狗魚蘋果', '貓|狗|魚|蘋果'],
  ['蘋果手術香蕉', '蘋果|手術?|香蕉'],
  ['河馬 火車頭 公共汽車', '河馬?|火車頭?|公共汽車?'],
  ['蘋果apple(貓)', '蘋果|apple|貓'],
  ['𨋢 ねこ', '𨋢?|ねこ?'],
])('the Chinese %j is read as %j', (text, expected) => {
  expect(describeEntries(text)).toBe(expected);
});

test('a word given in several forms counts once', () => {
  expect(describeEntries('草莓 士多啤梨 Cat cats CAT')).toBe('草莓|cat');
});

test('text without letters has no words', () => {
  expect(parseWordList(' \n1. 2) ，、')).toEqual([]);
});

test.each(['chinese', 'english'])(
  'every vocabulary word is recognised by its %s spelling',
  subject => {
    const unrecognised = WORDS.map(word => word[subject]).filter(
      text => describeEntries(text) !== text,
    );

    expect(unrecognised).toEqual([]);
  },
);

describe('for any list of vocabulary words', () => {
  const arbitraryTexts = fc.uniqueArray(
    fc.constantFrom(...WORDS.flatMap(word => [word.chinese, word.english])),
    { minLength: 3, maxLength: 20 },
  );
  const listTexts = text => parseWordList(text).map(entry => entry.text);

  test('any separator gives back the words in order', () => {
    fc.assert(
      fc.property(
        arbitraryTexts,
        fc.constantFrom(...SEPARATORS),
        (texts, separator) => {
          expect(listTexts(texts.join(separator))).toEqual(texts);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('numbering and capitals change nothing', () => {
    fc.assert(
      fc.property(arbitraryTexts, texts => {
        const items = texts.map(
          (text, index) => `${index + 1}. ${text.toUpperCase()}`,
        );
        expect(listTexts(items.join(' '))).toEqual(texts);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the stored list opens for editing with the same words', () => {
    fc.assert(
      fc.property(arbitraryTexts, texts => {
        const text = formatWordList(texts.map(parseStoredWord));
        expect(listTexts(text).sort()).toEqual([...texts].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('no character of a Chinese run is lost', () => {
  const arbitraryRun = fc.array(fc.constantFrom(...'蘋果香蕉手術河馬恐龍山水'));
  fc.assert(
    fc.property(arbitraryRun, characters => {
      const parsedText = describeEntries(characters.join(''));
      expect(characters.filter(char => !parsedText.includes(char))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
