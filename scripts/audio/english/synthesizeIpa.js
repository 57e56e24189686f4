const { convertWordToXsampa } = require('./ipa');
const { synthesizeMarkup } = require('./picoEngine');

function formatPhonemeTag(word) {
  const escaped = convertWordToXsampa(word).replace(/["\\]/g, '\\$&');
  return `<phoneme ph="${escaped}"/>`;
}

/** Speaks space-separated IPA words. `speed` is a percentage of Pico's normal rate. */
function synthesizeIpa(ipa, speed) {
  const tags = ipa.split(' ').map(formatPhonemeTag).join(' ');
  return synthesizeMarkup(`<speed level="${speed}">${tags}.</speed>`);
}

module.exports = { synthesizeIpa };
