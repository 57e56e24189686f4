const fs = require('node:fs');
const path = require('node:path');
const { getClipKey } = require('../../src/content/clips');
const { hashContent } = require('../shared/generatedFiles');
const { PROJECT_DIRECTORY } = require('../shared/paths');
const { getClipId, getClipPath } = require('./clipFiles');
const { getEffectRecipe } = require('./effectRecipes');
const { getJyutpingPhrases } = require('./jyutping');
const { getRecordingPath } = require('./recordings/recordingStore');

function getSource(clip, recordingsDirectory) {
  const filePath = getRecordingPath(recordingsDirectory, getClipId(clip));
  if (fs.existsSync(filePath)) {
    const fileHash = hashContent(fs.readFileSync(filePath));
    return { type: 'recording', input: filePath, fileHash };
  }
  const getInput = {
    cantonese: () => getJyutpingPhrases(clip),
    english: () => ({ text: clip.text, ipa: clip.ipa }),
    phoneme: () => clip.text,
    effect: () => getEffectRecipe(clip.text),
  }[clip.voice];
  return { type: clip.voice, input: getInput() };
}

/**
 * Returns what renderClip.js needs for `clip`. `hash` covers everything that the
 * audio depends on except the synthesisers' code.
 */
function createRenderJob(clip, recordingsDirectory) {
  const source = getSource(clip, recordingsDirectory);
  return {
    id: getClipId(clip),
    key: getClipKey(clip),
    outputPath: path.join(PROJECT_DIRECTORY, getClipPath(clip)),
    source,
    hash: source.fileHash ?? hashContent(JSON.stringify(source)),
  };
}

module.exports = { createRenderJob };
