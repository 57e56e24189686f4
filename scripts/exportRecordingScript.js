// Writes the list of everything that the app says, for a teacher to record.
require('./shared/registerBabel');
const path = require('node:path');
const commonContent = require('../src/content/sounds');
const {
  createScriptRows,
  formatScript,
} = require('./audio/recordings/recordingScript');
const {
  RECORDINGS_DIRECTORY,
  readRecordingIndex,
} = require('./audio/recordings/recordingStore');
const {
  loadCatalogEntries,
  loadContentModules,
} = require('./content/collectClips');
const { writeFileIfChanged } = require('./shared/generatedFiles');
const { OUTPUT_DIRECTORY } = require('./shared/paths');

const SCRIPT_PATH = path.join(OUTPUT_DIRECTORY, 'recording-script.csv');

const rows = createScriptRows({
  modules: loadContentModules(),
  entries: loadCatalogEntries(),
  commonContent,
  recordingIndex: readRecordingIndex(RECORDINGS_DIRECTORY),
});
writeFileIfChanged(SCRIPT_PATH, formatScript(rows));
console.log(`Wrote ${rows.length} clips to ${SCRIPT_PATH}`);
