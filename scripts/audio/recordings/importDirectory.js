const path = require('node:path');
const glob = require('fast-glob');
const countBy = require('lodash/countBy');
const keyBy = require('lodash/keyBy');
const { getClipId } = require('../clipFiles');
const { SAMPLE_RATE } = require('../signal');
const { describeClip, isSpeechClip } = require('./clipDescriptions');
const { prepareRecording } = require('./prepareRecording');
const {
  getRecordingPath,
  readRecordingIndex,
  writeRecordingIndex,
} = require('./recordingStore');
const { writeWavFile } = require('./wavFiles');

// A file manager that hides extensions leads people to type a second one.
const EXTENSION_PATTERN = /(\.(wav|m4a|mp3)\s*)+$/;
const IGNORED_FILE_PATTERNS = ['**/Thumbs.db', '**/desktop.ini'];

/** Returns the clip id that names the file at `relativePath`, or null if it is not an audio file. */
function parseClipId(relativePath) {
  // NFKC folds the full-width letters of Chinese input methods.
  const fileName = path.basename(relativePath).normalize('NFKC').toLowerCase();
  return EXTENSION_PATTERN.test(fileName)
    ? fileName.replace(EXTENSION_PATTERN, '').trim()
    : null;
}

function findNameProblem(clipId, clipsById, fileCounts) {
  if (clipId === null) {
    return 'unsupported: expected a .wav, .m4a or .mp3 file';
  }
  if (!Object.hasOwn(clipsById, clipId)) {
    return `unknown: no clip has the id "${clipId}"; its text may have changed since the script was exported`;
  }
  if (fileCounts[clipId] > 1) {
    return `duplicate: ${fileCounts[clipId]} files have the id "${clipId}"; keep one`;
  }
  return null;
}

/**
 * Stores each valid recording under the absolute `inputDirectory` in `recordingsDirectory`.
 * Returns `importedIds`, and `rejections` as `{ relativePath, reason }`.
 */
function importDirectory({ inputDirectory, recordingsDirectory, clips }) {
  const clipsById = keyBy(clips.filter(isSpeechClip), getClipId);
  const relativePaths = glob
    .sync('**', { cwd: inputDirectory, ignore: IGNORED_FILE_PATTERNS })
    .sort();
  const fileCounts = countBy(relativePaths, parseClipId);
  const index = readRecordingIndex(recordingsDirectory);
  const importedIds = [];
  const rejections = [];
  for (const relativePath of relativePaths) {
    const clipId = parseClipId(relativePath);
    const nameProblem = findNameProblem(clipId, clipsById, fileCounts);
    const { samples, reason } = nameProblem
      ? { reason: nameProblem }
      : prepareRecording(path.join(inputDirectory, relativePath));
    if (reason) {
      rejections.push({ relativePath, reason });
    } else {
      const outputPath = getRecordingPath(recordingsDirectory, clipId);
      index[clipId] = describeClip(clipsById[clipId]);
      writeWavFile(outputPath, samples, SAMPLE_RATE);
      writeRecordingIndex(recordingsDirectory, index);
      importedIds.push(clipId);
    }
  }
  return { importedIds, rejections };
}

module.exports = { importDirectory };
