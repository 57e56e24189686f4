const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const { rasterizeArtwork } = require('./artwork');

const SHEET_WIDTH = 1560;
const THUMBNAIL_PIXELS = 64;
const PADDING = 8;
const LABEL_HEIGHT = 20;

async function createCellLayers(artwork, { left, top, drawingPixels }) {
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${drawingPixels + THUMBNAIL_PIXELS}" height="${LABEL_HEIGHT}"><text y="14" font-family="sans-serif" font-size="14">${artwork.id}</text></svg>`;
  const renderPng = pixels => rasterizeArtwork(artwork, pixels).toBuffer();
  return [
    { input: await renderPng(drawingPixels), left, top },
    {
      input: await renderPng(THUMBNAIL_PIXELS),
      left: left + drawingPixels,
      top: top + drawingPixels - THUMBNAIL_PIXELS,
    },
    { input: Buffer.from(label), left, top: top + drawingPixels },
  ];
}

/** Writes a PNG grid that shows each of `artworks` large and at 64 pixels. */
async function writeContactSheet(artworks, outputPath, columnCount = 6) {
  const cellWidth = Math.floor(SHEET_WIDTH / columnCount);
  const drawingPixels = cellWidth - THUMBNAIL_PIXELS - 2 * PADDING;
  const cellHeight = drawingPixels + LABEL_HEIGHT + 2 * PADDING;
  const cells = await Promise.all(
    artworks.map((artwork, index) =>
      createCellLayers(artwork, {
        left: (index % columnCount) * cellWidth + PADDING,
        top: Math.floor(index / columnCount) * cellHeight + PADDING,
        drawingPixels,
      }),
    ),
  );
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  await sharp({
    create: {
      width: SHEET_WIDTH,
      height: Math.ceil(artworks.length / columnCount) * cellHeight,
      channels: 3,
      background: '#F4F1F7',
    },
  })
    .composite(cells.flat())
    .toFile(outputPath);
}

module.exports = { writeContactSheet };
