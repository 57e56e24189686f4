const { SAMPLE_RATE } = require('../signal');
const { planUtterance } = require('./prosody');
const { renderUtterance } = require('./vocoder');

/** Speaks `phrases`, each an array of Jyutping syllables, with a pause between them. */
function synthesizeCantonese(phrases) {
  const samples = renderUtterance(planUtterance(phrases));
  return { samples, sampleRate: SAMPLE_RATE };
}

module.exports = { synthesizeCantonese };
