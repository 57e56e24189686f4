const SYLLABIC_NASAL_PATTERN = /^(h?)()(m|ng)([1-6])$/;
const SYLLABLE_PATTERN =
  /^(gw|kw|ng|[bpmfdtnlgkhwzcsj]|)(aa|oe|eo|yu|[aeiou])(ng|[iumnptk]|)([1-6])$/;

/** Splits a Jyutping syllable into `{ initial, vowel, coda, tone }`. An absent part is ''. */
function parseSyllable(syllable) {
  const match =
    syllable.match(SYLLABIC_NASAL_PATTERN) ?? syllable.match(SYLLABLE_PATTERN);
  if (!match) {
    throw new Error(`Invalid Jyutping syllable "${syllable}"`);
  }
  const [, initial, vowel, coda, tone] = match;
  return { initial, vowel, coda, tone: Number(tone) };
}

module.exports = { parseSyllable };
