const fs = require('node:fs');
const path = require('node:path');
const glob = require('fast-glob');
const sharp = require('sharp');
const { hashContent } = require('../shared/generatedFiles');
const { ARTWORK_DIRECTORY } = require('../shared/paths');

const OBJECT_PIXELS_PER_UNIT = 2.56;
const MAXIMUM_EDGE_PIXELS = 1600;
const SVG_DOTS_PER_INCH = 72;

/**
 * Returns the SVG at `filePath` with each `<image href="other.svg">` replaced by
 * that file's drawing, so that a scene reuses objects without copying them.
 */
function readSvg(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .replace(/<image\b([^>]*?)\/>/g, (_element, attributes) => {
      const [hrefAttribute, href] = attributes.match(/\shref="([^"]+)"/);
      const placement = attributes.replace(hrefAttribute, '');
      return readSvg(path.resolve(path.dirname(filePath), href)).replace(
        '<svg',
        `<svg ${placement} overflow="visible"`,
      );
    });
}

/** Returns `{ id, relativePath, svg, hash, width, height }`; the size is the viewBox's. */
function readArtwork(relativePath) {
  const svg = readSvg(path.join(ARTWORK_DIRECTORY, relativePath));
  const [, width, height] = svg.match(/viewBox="\S+ \S+ (\S+) ([^"]+)"/);
  return {
    id: path.basename(relativePath, '.svg'),
    relativePath,
    svg,
    hash: hashContent(svg),
    width: Number(width),
    height: Number(height),
  };
}

/** Reads the files of artwork/ that match the glob `patterns`, sorted by path. */
function listArtwork(patterns = '**/*.svg') {
  return glob
    .sync(patterns, { cwd: ARTWORK_DIRECTORY })
    .sort()
    .map(readArtwork);
}

/** Returns a sharp pipeline of `artwork` whose longer edge is `edgePixels`. */
function rasterizeArtwork(artwork, edgePixels) {
  const scale = edgePixels / Math.max(artwork.width, artwork.height);
  return sharp(Buffer.from(artwork.svg), {
    density: SVG_DOTS_PER_INCH * scale,
  });
}

/** Returns the longer edge of the bundled image: 512 pixels for a 200-unit object. */
function getBundledEdgePixels({ width, height }) {
  return Math.min(
    Math.max(width, height) * OBJECT_PIXELS_PER_UNIT,
    MAXIMUM_EDGE_PIXELS,
  );
}

module.exports = { getBundledEdgePixels, listArtwork, rasterizeArtwork };
