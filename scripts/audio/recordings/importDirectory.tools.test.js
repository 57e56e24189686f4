// Needs ffmpeg.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { createCantoneseClip } = require('../../../src/content/clips');
const { getClipId } = require('../clipFiles');
const { createRenderJob } = require('../renderJobs');
const { getRms } = require('../signal');
const { importDirectory } = require('./importDirectory');
const {
  getRecordingPath,
  readRecordingIndex,
  writeRecordingIndex,
} = require('./recordingStore');
const { readWavFile } = require('./wavFiles');

const CLIP = createCantoneseClip('貓');
const CLIP_ID = getClipId(CLIP);

let inputDirectory;
let recordingsDirectory;

beforeEach(() => {
  inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'input-'));
  recordingsDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'recordings-'));
  writeRecordingIndex(recordingsDirectory, {});
});

afterEach(() => {
  fs.rmSync(inputDirectory, { recursive: true });
  fs.rmSync(recordingsDirectory, { recursive: true });
});

/** Writes a stereo file of three seconds whose middle second is a tone of `amplitude`. */
function writeTake(fileName, amplitude = 0.1) {
  const signal = `aevalsrc='${amplitude}*sin(2*PI*300*t)*between(t,1,2)':d=3`;
  const filePath = path.join(inputDirectory, fileName);
  const options = ['-v', 'error', '-f', 'lavfi', '-i', signal, '-ac', '2'];
  execFileSync('ffmpeg', [...options, filePath]);
}

function runImport() {
  return importDirectory({
    inputDirectory,
    recordingsDirectory,
    clips: [CLIP],
  });
}

function readStoredRecording() {
  return readWavFile(getRecordingPath(recordingsDirectory, CLIP_ID));
}

function expectRejection(reasonPattern) {
  expect(runImport().rejections[0].reason).toMatch(reasonPattern);
  expect(fs.readdirSync(recordingsDirectory)).toEqual(['index.json']);
}

test.each([
  `${CLIP_ID}.wav`,
  `${CLIP_ID}.m4a`,
  `${CLIP_ID}.mp3`,
  `${CLIP_ID.toUpperCase()}.WAV`,
  ` ${CLIP_ID} .wav`,
  `${CLIP_ID}.wav.wav`,
  `${CLIP_ID.replace('yue_', 'ｙｕｅ＿')}.wav`,
])('imports "%s"', fileName => {
  writeTake(fileName);
  expect(runImport()).toEqual({ importedIds: [CLIP_ID], rejections: [] });
});

test('trims silence to a margin of 100 ms at each end', () => {
  writeTake(`${CLIP_ID}.wav`);
  runImport();
  const { samples, sampleRate } = readStoredRecording();
  expect(samples.length / sampleRate).toBeCloseTo(1.2, 1);
});

test('normalises a quiet take to -19 dBFS', () => {
  writeTake(`${CLIP_ID}.wav`, 0.03);
  runImport();
  const rmsDb = 20 * Math.log10(getRms(readStoredRecording().samples));
  expect(rmsDb).toBeCloseTo(-19, 1);
});

test('indexes the text and reading that were recorded', () => {
  writeTake(`${CLIP_ID}.wav`);
  runImport();
  expect(readRecordingIndex(recordingsDirectory)).toEqual({
    [CLIP_ID]: { text: '貓', pronunciation: 'maau1' },
  });
});

test('the build renders an imported clip from its recording', () => {
  writeTake(`${CLIP_ID}.wav`);
  runImport();
  const { source } = createRenderJob(CLIP, recordingsDirectory);
  expect(source.type).toBe('recording');
});

test('rejects an unknown clip id', () => {
  writeTake('yue_000000000000.wav');
  expectRejection(/^unknown/);
});

test('rejects a silent take', () => {
  writeTake(`${CLIP_ID}.wav`, 0.001);
  expectRejection(/^silent/);
});

test.each(['wav', 'm4a', 'mp3'])('rejects a clipped %s take', extension => {
  writeTake(`${CLIP_ID}.${extension}`, 3);
  expectRejection(/^clipped/);
});

test('rejects two takes of one clip', () => {
  writeTake(`${CLIP_ID}.wav`);
  writeTake(`${CLIP_ID}.mp3`);
  expectRejection(/^duplicate/);
});

test('rejects a file that is not audio', () => {
  fs.writeFileSync(path.join(inputDirectory, `${CLIP_ID}.wav`), 'notes');
  expectRejection(/^unreadable/);
});

test('a rejected take leaves the earlier recording unchanged', () => {
  writeTake(`${CLIP_ID}.wav`);
  runImport();
  const expected = readStoredRecording();
  fs.rmSync(path.join(inputDirectory, `${CLIP_ID}.wav`));
  writeTake(`${CLIP_ID}.wav`, 0);

  runImport();

  expect(readStoredRecording()).toEqual(expected);
});

test('ignores the hidden files that macOS adds', () => {
  fs.writeFileSync(path.join(inputDirectory, `._${CLIP_ID}.wav`), '');
  expect(runImport().rejections).toEqual([]);
});
