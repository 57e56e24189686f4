// Renders changed files of artwork/ to WebP, and writes the manifest and a
// contact sheet of what changed.
const fs = require('node:fs');
const path = require('node:path');
const {
  getBundledEdgePixels,
  listArtwork,
  rasterizeArtwork,
} = require('./illustrations/artwork');
const { writeContactSheet } = require('./illustrations/contactSheet');
const {
  HASHES_PATH,
  ILLUSTRATIONS_DIRECTORY,
  MANIFEST_PATH,
  formatManifest,
  getImagePath,
} = require('./illustrations/manifest');
const {
  deleteOrphanFiles,
  writeFileIfChanged,
} = require('./shared/generatedFiles');
const { OUTPUT_DIRECTORY } = require('./shared/paths');

const CONTACT_SHEET_PATH = path.join(OUTPUT_DIRECTORY, 'contact-sheet.png');
const MAXIMUM_SHEET_COUNT = 120;

function getOutputPath(artwork) {
  return path.join(ILLUSTRATIONS_DIRECTORY, getImagePath(artwork));
}

async function writeImage(artwork) {
  const image = await rasterizeArtwork(artwork, getBundledEdgePixels(artwork))
    .webp({ quality: 78, alphaQuality: 70, effort: 5, smartSubsample: true })
    .toBuffer()
    .catch(cause => {
      throw new Error(`Cannot render ${artwork.relativePath}`, { cause });
    });
  writeFileIfChanged(getOutputPath(artwork), image);
}

async function buildIllustrations() {
  const artworks = listArtwork();
  const previousHashes = JSON.parse(fs.readFileSync(HASHES_PATH, 'utf8'));
  const changedArtworks = artworks.filter(
    artwork =>
      previousHashes[artwork.id] !== artwork.hash ||
      !fs.existsSync(getOutputPath(artwork)),
  );
  await Promise.all(changedArtworks.map(writeImage));

  const hashes = Object.fromEntries(artworks.map(({ id, hash }) => [id, hash]));
  writeFileIfChanged(HASHES_PATH, `${JSON.stringify(hashes, null, 2)}\n`);
  writeFileIfChanged(MANIFEST_PATH, formatManifest(artworks));
  deleteOrphanFiles(
    ILLUSTRATIONS_DIRECTORY,
    '**/*.webp',
    artworks.map(getImagePath),
  );

  console.log(`Rendered ${changedArtworks.length} of ${artworks.length}`);
  if (changedArtworks.length > 0) {
    await writeContactSheet(
      changedArtworks.slice(0, MAXIMUM_SHEET_COUNT),
      CONTACT_SHEET_PATH,
    );
    console.log(`Contact sheet: ${CONTACT_SHEET_PATH}`);
  }
}

buildIllustrations();
