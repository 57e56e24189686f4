// Reads the mel-cepstral stream of the CMU ARCTIC slt voice (HTS voice format 1.0).
const fs = require('node:fs');
const escapeRegExp = require('lodash/escapeRegExp');
const once = require('lodash/once');
const sum = require('lodash/sum');

// The default is where Debian's festvox-us-slt-hts package installs the voice.
const VOICE_PATH =
  process.env.HTS_VOICE_PATH ??
  '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice';
const DATA_MARKER = '[DATA]\n';
const STATE_COUNT = 5;
const CEPSTRUM_LENGTH = 45;
const BYTES_PER_VALUE = 4;
// A leaf holds the means, then the variances, of the static, delta and delta-delta coefficients.
const VALUES_PER_LEAF = 2 * 3 * CEPSTRUM_LENGTH;
const SYLLABLE_POSITIONS = { onset: '1_3', vowel: '2_2', coda: '3_1' };

function readSection(file, name) {
  const dataOffset = file.indexOf(DATA_MARKER) + DATA_MARKER.length;
  const header = file.toString('utf8', 0, dataOffset);
  const [, start, end] = header.match(`${escapeRegExp(name)}:(\\d+)-(\\d+)`);
  return file.subarray(
    dataOffset + Number(start),
    dataOffset + Number(end) + 1,
  );
}

/** Returns a map from question name to a RegExp over context labels. */
function parseQuestions(treeText) {
  const convertGlob = ([, pattern]) =>
    escapeRegExp(pattern).replaceAll('\\*', '.*').replaceAll('\\?', '.');
  const entries = [...treeText.matchAll(/^QS (\S+) \{(.*)\}/gm)].map(
    ([, name, body]) => {
      const patterns = [...body.matchAll(/"([^"]*)"/g)].map(convertGlob);
      return [name, new RegExp(`^(?:${patterns.join('|')})$`)];
    },
  );
  return new Map(entries);
}

/** Returns a map from node id to `{ question, no, yes }`. */
function parseTree(text) {
  const rows = text.split('\n').map(line => line.trim().split(/\s+/));
  return new Map(
    rows
      .filter(row => row.length === 4)
      .map(([id, question, no, yes]) => [id, { question, no, yes }]),
  );
}

const loadVoice = once(() => {
  const file = fs.readFileSync(VOICE_PATH);
  const distributions = readSection(file, 'STREAM_PDF[MCP]');
  const treeText = readSection(file, 'STREAM_TREE[MCP]').toString();
  return {
    leafCounts: Array.from({ length: STATE_COUNT }, (_, index) =>
      distributions.readInt32LE(index * BYTES_PER_VALUE),
    ),
    leaves: distributions.subarray(STATE_COUNT * BYTES_PER_VALUE),
    questions: parseQuestions(treeText),
    trees: treeText
      .split(/\{\*\}\[\d\]/)
      .slice(1)
      .map(parseTree),
  };
});

/** Returns the full-context label of a phone in a stressed monosyllable in mid-sentence. */
function formatLabel(triphone, position) {
  const [left, phone, right] = triphone.split(' ');
  const nucleus = { onset: right, vowel: phone, coda: left }[position];
  return (
    `x^${left}-${phone}+${right}=x@${SYLLABLE_POSITIONS[position]}/A:0_0_2` +
    `/B:1-1-3@1-1&2-3#1-2$1-2!0-1;0-1|${nucleus}/C:0+0+2/D:det_1` +
    '/E:content+1@2+3&1+1#0+1/F:content_1/G:0_0/H:4=4@1=1|L-L%/I:0=0/J:4+4-1'
  );
}

/**
 * Returns the mean mel-cepstrum of state `stateIndex` (0 to 4) of the middle phone
 * of `triphone` (ARPAbet, such as 'hh aa t'). `position` is 'onset', 'vowel' or 'coda'.
 */
function getMelCepstrum(triphone, stateIndex, position) {
  const { leafCounts, leaves, questions, trees } = loadVoice();
  const label = formatLabel(triphone, position);
  let nodeId = '0';
  while (trees[stateIndex].has(nodeId)) {
    const { question, no, yes } = trees[stateIndex].get(nodeId);
    nodeId = questions.get(question).test(label) ? yes : no;
  }
  const leafNumber = Number(nodeId.match(/_(\d+)"$/)[1]);
  const leafIndex = sum(leafCounts.slice(0, stateIndex)) + leafNumber - 1;
  return Array.from({ length: CEPSTRUM_LENGTH }, (_, index) =>
    leaves.readFloatLE((leafIndex * VALUES_PER_LEAF + index) * BYTES_PER_VALUE),
  );
}

module.exports = { getMelCepstrum };
