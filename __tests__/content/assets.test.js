import fs from 'node:fs';
import path from 'node:path';
import glob from 'fast-glob';
import groupBy from 'lodash/groupBy';
import { listArtwork } from '../../scripts/illustrations/artwork';
import {
  HASHES_PATH,
  ILLUSTRATIONS_DIRECTORY,
  MANIFEST_PATH,
  formatManifest,
  getImagePath,
} from '../../scripts/illustrations/manifest';
import { SOURCE_DIRECTORY } from '../../scripts/shared/paths';

const ARTWORKS = listArtwork();

function findCollisions(values, getKey) {
  return Object.values(groupBy(values, getKey)).filter(
    group => group.length > 1,
  );
}

/** Mirrors the resource name that React Native's Android bundler derives from a path. */
function getAndroidResourceName(assetPath) {
  return assetPath
    .replace(/\.\w+$/, '')
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

describe('illustration ids', () => {
  test('are lower-case identifiers', () => {
    const ids = ARTWORKS.map(({ id }) => id);
    expect(ids.filter(id => !/^[a-z][a-z0-9_]*$/.test(id))).toEqual([]);
  });

  test('are unique across artwork/', () => {
    const paths = ARTWORKS.map(({ relativePath }) => relativePath);
    expect(findCollisions(paths, value => path.basename(value))).toEqual([]);
  });
});

describe('rendered illustrations (npm run build:illustrations)', () => {
  test('the manifest lists every drawing', () => {
    expect(fs.readFileSync(MANIFEST_PATH, 'utf8')).toBe(
      formatManifest(ARTWORKS),
    );
  });

  test('each image was rendered from its current source', () => {
    expect(JSON.parse(fs.readFileSync(HASHES_PATH, 'utf8'))).toEqual(
      Object.fromEntries(ARTWORKS.map(({ id, hash }) => [id, hash])),
    );
  });

  test('there is one image for each drawing', () => {
    const imagePaths = glob.sync('**/*.webp', { cwd: ILLUSTRATIONS_DIRECTORY });
    expect(imagePaths.sort()).toEqual(ARTWORKS.map(getImagePath).sort());
  });
});

test('asset names stay unique when Android flattens their paths', () => {
  const assetPaths = glob.sync('**/*.{png,webp}', {
    cwd: SOURCE_DIRECTORY,
  });
  expect(findCollisions(assetPaths, getAndroidResourceName)).toEqual([]);
});

test('no source file holds an emoji', () => {
  const filePaths = glob
    .sync('**/*.{js,json}', { cwd: SOURCE_DIRECTORY, absolute: true })
    .filter(filePath =>
      /\p{Emoji_Presentation}|\uFE0F/u.test(fs.readFileSync(filePath, 'utf8')),
    );
  expect(filePaths).toEqual([]);
});
