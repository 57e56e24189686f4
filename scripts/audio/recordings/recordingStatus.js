const groupBy = require('lodash/groupBy');
const keyBy = require('lodash/keyBy');
const { getClipId } = require('../clipFiles');
const { describeClip, isSpeechClip } = require('./clipDescriptions');

/** Returns `{ voice, recordedCount, clipCount }` for each speaking voice. */
function getCoverage(clips, recordingIndex) {
  const clipsByVoice = groupBy(clips.filter(isSpeechClip), 'voice');
  const isRecorded = clip => getClipId(clip) in recordingIndex;
  return Object.entries(clipsByVoice).map(([voice, voiceClips]) => ({
    voice,
    recordedCount: voiceClips.filter(isRecorded).length,
    clipCount: voiceClips.length,
  }));
}

function getStaleReason(recorded, clip) {
  if (!clip) {
    return `"${recorded.text}" was changed or removed; the recording is not used`;
  }
  const { pronunciation } = describeClip(clip);
  return pronunciation === recorded.pronunciation
    ? null
    : `"${recorded.text}" was recorded as "${recorded.pronunciation}" and is now "${pronunciation}"; the recording is still used`;
}

/** Returns `{ clipId, reason }` for each recording whose clip changed after its import. */
function findStaleRecordings(clips, recordingIndex) {
  const clipsById = keyBy(clips, getClipId);
  return Object.entries(recordingIndex)
    .map(([clipId, recorded]) => ({
      clipId,
      reason: getStaleReason(recorded, clipsById[clipId]),
    }))
    .filter(({ reason }) => reason);
}

module.exports = { findStaleRecordings, getCoverage };
