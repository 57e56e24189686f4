// Needs ffmpeg and Debian's pocketsphinx and pocketsphinx-en-us packages.
const { execFileSync } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
// The decoder needs silence around a word to estimate the channel.
const PADDING_FILTER = 'adelay=300,apad=pad_dur=0.3';

/** Returns the lines of the pronouncing dictionary for `spellings`, which load much faster than all of it. */
function readDictionaryEntries(spellings) {
  return fs
    .readFileSync(path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict'), 'utf8')
    .split('\n')
    .filter(line => spellings.includes(line.split(' ')[0]))
    .join('\n');
}

function decodeAudio(inputPath, outputPath) {
  // prettier-ignore
  execFileSync('ffmpeg', [
    '-loglevel', 'error', '-i', inputPath, '-af', PADDING_FILTER,
    '-ar', '16000', '-ac', '1', '-f', 's16le', outputPath,
  ]);
}

/**
 * Decodes each `{ spelling, audioPath }` of `words` with a grammar that allows
 * only their spellings. Returns the recognised spellings, in the same order.
 */
function recognizeWords(words) {
  const spellings = words.map(({ spelling }) => spelling);
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pocketsphinx-'));
  const getPath = fileName => path.join(directory, fileName);
  words.forEach(({ spelling, audioPath }) =>
    decodeAudio(audioPath, getPath(`${spelling}.raw`)),
  );
  fs.writeFileSync(getPath('dictionary'), readDictionaryEntries(spellings));
  fs.writeFileSync(getPath('utterances'), spellings.join('\n'));
  fs.writeFileSync(
    getPath('grammar'),
    `#JSGF V1.0; grammar words; public <word> = ${spellings.join(' | ')};`,
  );
  // prettier-ignore
  execFileSync('pocketsphinx_batch', [
    '-hmm', path.join(MODEL_DIRECTORY, 'en-us'), '-dict', 'dictionary',
    '-jsgf', 'grammar', '-ctl', 'utterances', '-hyp', 'hypotheses',
    '-adcin', 'yes', '-cepdir', '.', '-cepext', '.raw', '-logfn', 'log',
  ], { cwd: directory });
  const hypotheses = fs.readFileSync(getPath('hypotheses'), 'utf8');
  fs.rmSync(directory, { recursive: true });
  // A line is "<spelling> (<utterance> <score>)".
  return hypotheses
    .trimEnd()
    .split('\n')
    .map(line => line.split(' ')[0]);
}

module.exports = { recognizeWords };
