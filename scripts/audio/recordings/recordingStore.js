// A recordings directory holds <clip id>.wav files and index.json, which maps a
// clip id to the `{ text, pronunciation }` that the clip had when it was imported.
const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_DIRECTORY } = require('../../shared/paths');

const RECORDINGS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'recordings');

function getRecordingPath(directory, clipId) {
  return path.join(directory, `${clipId}.wav`);
}

/** Returns the index entries of `directory` whose WAV file exists. */
function readRecordingIndex(directory) {
  const text = fs.readFileSync(path.join(directory, 'index.json'), 'utf8');
  return Object.fromEntries(
    Object.entries(JSON.parse(text)).filter(([clipId]) =>
      fs.existsSync(getRecordingPath(directory, clipId)),
    ),
  );
}

function writeRecordingIndex(directory, index) {
  const entries = Object.keys(index)
    .sort()
    .map(clipId => [clipId, index[clipId]]);
  fs.writeFileSync(
    path.join(directory, 'index.json'),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}

module.exports = {
  RECORDINGS_DIRECTORY,
  getRecordingPath,
  readRecordingIndex,
  writeRecordingIndex,
};
