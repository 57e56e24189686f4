// Worker-thread entry point: renders one result of `createRenderJob` to its MP3 file.
const { writeFileIfChanged } = require('../shared/generatedFiles');
const { synthesizeCantonese } = require('./cantonese/synthesizeCantonese');
const { synthesizeEnglish } = require('./english/synthesizeEnglish');
const { synthesizePhoneme } = require('./english/synthesizePhoneme');
const { masterAudio } = require('./mastering');
const { encodeMp3 } = require('./mp3');
const { readWavFile } = require('./recordings/wavFiles');
const { synthesizeEffect } = require('./synthesizeEffect');

const RENDERERS = {
  cantonese: synthesizeCantonese,
  english: synthesizeEnglish,
  phoneme: synthesizePhoneme,
  effect: synthesizeEffect,
  recording: readWavFile,
};

async function renderClip({ source, outputPath }) {
  const audio = await RENDERERS[source.type](source.input);
  const samples = masterAudio(audio);
  if (samples.length === 0) {
    throw new Error('The rendered audio is silent');
  }
  writeFileIfChanged(outputPath, await encodeMp3(samples, audio.sampleRate));
}

module.exports = renderClip;
