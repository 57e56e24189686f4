// Imports a directory of recordings named by clip id and rebuilds their clips. With
// or without a directory, it reports coverage and stale recordings.
require('./shared/registerBabel');
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { importDirectory } = require('./audio/recordings/importDirectory');
const {
  findStaleRecordings,
  getCoverage,
} = require('./audio/recordings/recordingStatus');
const {
  RECORDINGS_DIRECTORY,
  readRecordingIndex,
} = require('./audio/recordings/recordingStore');
const { collectClips } = require('./content/collectClips');

function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

function rebuildAudio() {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('./buildAudio')],
    { stdio: 'inherit' },
  );
  if (status !== 0) {
    reportError('The recordings are stored, but build:audio failed');
  }
}

function importRecordings(inputDirectory, clips) {
  if (!fs.statSync(inputDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    reportError(`${inputDirectory} is not a directory`);
    return;
  }
  const { importedIds, rejections } = importDirectory({
    inputDirectory,
    recordingsDirectory: RECORDINGS_DIRECTORY,
    clips,
  });
  for (const { relativePath, reason } of rejections) {
    reportError(`Rejected ${relativePath} (${reason})`);
  }
  const fileCount = importedIds.length + rejections.length;
  console.log(`Imported ${importedIds.length} of ${fileCount} files`);
  if (importedIds.length > 0) {
    rebuildAudio();
  }
}

function printStatus(clips) {
  const index = readRecordingIndex(RECORDINGS_DIRECTORY);
  for (const { clipId, reason } of findStaleRecordings(clips, index)) {
    console.log(`Stale ${clipId}.wav: ${reason}`);
  }
  for (const { voice, recordedCount, clipCount } of getCoverage(clips, index)) {
    const percentage = ((100 * recordedCount) / clipCount).toFixed(1);
    console.log(
      `Coverage, ${voice}: ${recordedCount} of ${clipCount} clips (${percentage}%)`,
    );
  }
}

const [directoryArgument] = process.argv.slice(2);
const contentClips = collectClips();
if (directoryArgument) {
  // npm runs scripts in the project directory; INIT_CWD is where the command was typed.
  const baseDirectory = process.env.INIT_CWD ?? '.';
  importRecordings(
    path.resolve(baseDirectory, directoryArgument),
    contentClips,
  );
}
printStatus(contentClips);
