/* List numbering in Chinese numerals and in letters, which look like words. The text is in NFKC. */

const DIGITS = '一二三四五六七八九';
const NUMERAL = `[${DIGITS}十]{1,3}`;
const BRACKETED_MARKER = new RegExp(`\\((?:${NUMERAL}|[a-z])\\)`, 'gi');
const LETTER_MARKER = /^[ \t]*[a-z][.)](?=[ \t]*\S)/gim;
// A numeral that starts an item and has a word after it on the same line.
const NUMERAL_MARKER = new RegExp(
  `(^|[\\s,;。])(${NUMERAL})[、.):](?=[ \\t]*\\S)(?![ \\t]*${NUMERAL}[、.):])`,
  'g',
);
const NUMERAL_PAIR = new RegExp(`${NUMERAL}[、.):][ \\t]*${NUMERAL}(\\s|$)`);

/** Returns the value of a Chinese `numeral` from 1 to 99. */
function parseNumeral(numeral) {
  const [tens, ones] = numeral.includes('十')
    ? numeral.split('十')
    : [null, numeral];
  const getValue = digit => DIGITS.indexOf(digit) + 1;
  return (
    (tens === null ? 0 : 10 * getValue(tens || '一')) +
    (ones ? getValue(ones) : 0)
  );
}

/** Tells "一、蘋果 二、香蕉" from a list of the words "一、二、三" or "一、人、大". */
function isNumberedInChinese(text) {
  const values = [...text.matchAll(NUMERAL_MARKER)].map(([, , numeral]) =>
    parseNumeral(numeral),
  );
  const isCounting = values.every(
    (value, index) => value === 1 || value === values[index - 1] + 1,
  );
  const hasOtherItems = text.split('、').length > 2 || NUMERAL_PAIR.test(text);
  return isCounting && (values.includes(2) || !hasOtherItems);
}

/** Replaces markers such as "一、", "(二)" and "c)" with line breaks. */
export function removeListMarkers(text) {
  const unbracketedText = text
    .replace(BRACKETED_MARKER, '\n')
    .replace(LETTER_MARKER, '\n');
  return isNumberedInChinese(unbracketedText)
    ? unbracketedText.replace(NUMERAL_MARKER, '\n')
    : unbracketedText;
}
