// Outside Jest, the caller loads scripts/shared/registerBabel.js first.
const { getClipKey } = require('../../src/content/clips');
const { hashContent } = require('../shared/generatedFiles');

const VOICE_PREFIXES = {
  cantonese: 'yue',
  english: 'en',
  phoneme: 'ph',
  effect: 'fx',
};
// About 50 clips share a directory.
const DIRECTORY_COUNT = 128;

/** Returns the file name of `clip` without its extension, such as 'yue_3fa85f64c1d2'. */
function getClipId(clip) {
  return `${VOICE_PREFIXES[clip.voice]}_${hashContent(getClipKey(clip))}`;
}

/** Returns the path of the MP3 file of `clip`, relative to the repository. */
function getClipPath(clip) {
  const clipId = getClipId(clip);
  const directoryIndex = parseInt(clipId.slice(-2), 16) % DIRECTORY_COUNT;
  const directoryName = directoryIndex.toString(16).padStart(2, '0');
  return `src/assets/audio/${directoryName}/${clipId}.mp3`;
}

module.exports = { VOICE_PREFIXES, getClipId, getClipPath };
