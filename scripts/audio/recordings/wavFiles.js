const fs = require('node:fs');
const { WaveFile } = require('wavefile');

/** Returns `{ samples, sampleRate }` of the mono WAV file at `filePath`. */
function readWavFile(filePath) {
  const wav = new WaveFile(fs.readFileSync(filePath));
  if (wav.fmt.numChannels !== 1) {
    throw new Error(
      `${filePath} has ${wav.fmt.numChannels} channels; add it with import:recordings`,
    );
  }
  wav.toBitDepth('64');
  return { samples: wav.getSamples(), sampleRate: wav.fmt.sampleRate };
}

/** Writes mono `samples`, from -1 to 1, as 16-bit PCM. */
function writeWavFile(filePath, samples, sampleRate) {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '64', samples);
  wav.toBitDepth('16');
  fs.writeFileSync(filePath, wav.toBuffer());
}

module.exports = { readWavFile, writeWavFile };
