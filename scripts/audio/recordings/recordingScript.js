const { stringify } = require('csv-stringify/sync');
const countBy = require('lodash/countBy');
const orderBy = require('lodash/orderBy');
const { getClipKey } = require('../../../src/content/clips');
const { findClips, findObjects } = require('../../content/collectClips');
const { getClipId } = require('../clipFiles');
const { describeClip, isSpeechClip } = require('./clipDescriptions');

const LANGUAGE_NAMES = {
  cantonese: 'Cantonese',
  english: 'English',
  phoneme: 'English sound',
};
const COLUMNS = [
  { key: 'clipId', header: 'Clip id' },
  { key: 'language', header: 'Language' },
  { key: 'text', header: 'Text' },
  { key: 'pronunciation', header: 'Jyutping or IPA' },
  { key: 'tier', header: 'Tier' },
  { key: 'questionCount', header: 'Questions' },
  { key: 'recorded', header: 'Recorded' },
];

/**
 * Returns one row per speech clip: the clips of `commonContent` (heard in every
 * round) first, then the free tier, each by the number of questions that use a clip.
 */
function createScriptRows({ modules, entries, commonContent, recordingIndex }) {
  const commonClips = findClips(commonContent);
  const freeClips = findClips([
    commonContent,
    findObjects(modules, value => value.tier === 'free'),
    entries.filter(({ item }) => item.tier === 'free'),
  ]);
  const questionCounts = countBy(
    entries
      .flatMap(({ questions }) => questions)
      .flatMap(question => [...findClips(question).keys()]),
  );
  const clips = [...findClips([modules, entries]).values()];
  const rows = clips.filter(isSpeechClip).map(clip => {
    const key = getClipKey(clip);
    const clipId = getClipId(clip);
    return {
      clipId,
      language: LANGUAGE_NAMES[clip.voice],
      ...describeClip(clip),
      isCommon: commonClips.has(key),
      tier: freeClips.has(key) ? 'free' : 'premium',
      questionCount: questionCounts[key] ?? 0,
      recorded: clipId in recordingIndex ? 'yes' : 'no',
    };
  });
  return orderBy(
    rows,
    ['isCommon', 'tier', 'questionCount'],
    ['desc', 'asc', 'desc'],
  );
}

/** Returns `rows` as CSV. Excel needs the byte order mark to read the file as UTF-8. */
function formatScript(rows) {
  return stringify(rows, {
    bom: true,
    columns: COLUMNS,
    escape_formulas: true,
    header: true,
    record_delimiter: 'windows',
  });
}

module.exports = { createScriptRows, formatScript };
