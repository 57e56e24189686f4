import fs from 'node:fs';
import path from 'node:path';
import glob from 'fast-glob';
import sumBy from 'lodash/sumBy';
import { getClipId, getClipPath } from '../../scripts/audio/clipFiles';
import { getSpokenJyutping } from '../../scripts/audio/jyutping';
import { readSourceHashes } from '../../scripts/audio/manifest';
import { RECORDINGS_DIRECTORY } from '../../scripts/audio/recordings/recordingStore';
import { createRenderJob } from '../../scripts/audio/renderJobs';
import { collectClips } from '../../scripts/content/collectClips';
import { PROJECT_DIRECTORY } from '../../scripts/shared/paths';
import { AUDIO_MANIFEST } from '../../src/assets/audioManifest';
import { getClipKey } from '../../src/content/clips';

const AUDIO_BUDGET_BYTES = 70e6;

const clips = collectClips();
const audioPaths = glob.sync('src/assets/audio/**/*.mp3', {
  cwd: PROJECT_DIRECTORY,
});

function findKeys(predicate) {
  return clips.filter(predicate).map(getClipKey);
}

describe('the output of `npm run build:audio`', () => {
  test('lists every clip in the manifest', () => {
    expect(findKeys(clip => !(getClipKey(clip) in AUDIO_MANIFEST))).toEqual([]);
  });

  test('has no manifest entry without a clip', () => {
    const keys = new Set(clips.map(getClipKey));
    expect(Object.keys(AUDIO_MANIFEST).filter(key => !keys.has(key))).toEqual(
      [],
    );
  });

  test('has a file for every clip', () => {
    const existingPaths = new Set(audioPaths);
    expect(findKeys(clip => !existingPaths.has(getClipPath(clip)))).toEqual([]);
  });

  test('has no file without a clip', () => {
    const clipPaths = new Set(clips.map(getClipPath));
    expect(audioPaths.filter(item => !clipPaths.has(item))).toEqual([]);
  });

  test('was rendered from the current readings, recipes and recordings', () => {
    const hashes = readSourceHashes();
    const staleKeys = findKeys(clip => {
      const { id, hash } = createRenderJob(clip, RECORDINGS_DIRECTORY);
      return hashes[id] !== hash;
    });
    expect(staleKeys).toEqual([]);
  });

  test('fits the size budget', () => {
    const byteCount = sumBy(
      audioPaths,
      audioPath => fs.statSync(path.join(PROJECT_DIRECTORY, audioPath)).size,
    );
    expect(byteCount).toBeLessThanOrEqual(AUDIO_BUDGET_BYTES);
  });
});

test('clip ids are distinct Android resource names', () => {
  const validIds = clips.map(getClipId).filter(id => /^[a-z0-9_]+$/.test(id));
  expect(new Set(validIds).size).toBe(clips.length);
});

test('every Cantonese clip has one Jyutping syllable per character', () => {
  const invalidKeys = findKeys(
    clip =>
      clip.voice === 'cantonese' &&
      getSpokenJyutping(clip).match(/[a-z]+[1-6]/g).length !==
        clip.text.match(/\p{Script=Han}/gu).length,
  );
  expect(invalidKeys).toEqual([]);
});
