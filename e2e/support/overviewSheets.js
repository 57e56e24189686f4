const fs = require('node:fs');
const path = require('node:path');
const chunk = require('lodash/chunk');
const escape = require('lodash/escape');
const sharp = require('sharp');

const SHEET_WIDTH = 1560;
const COLUMN_COUNT = 4;
const ROWS_PER_SHEET = 2;
const PADDING = 8;
const LABEL_HEIGHT = 24;
const CELL_WIDTH = SHEET_WIDTH / COLUMN_COUNT;
const IMAGE_WIDTH = CELL_WIDTH - 2 * PADDING;

async function createCellLayers(imagePath, left, top) {
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${LABEL_HEIGHT}"><text y="17" font-family="sans-serif" font-size="15" fill="white">${escape(path.basename(imagePath, '.png'))}</text></svg>`;
  const image = await sharp(imagePath).resize(IMAGE_WIDTH).toBuffer();
  return [
    { input: Buffer.from(label), left, top },
    { input: image, left, top: top + LABEL_HEIGHT },
  ];
}

async function writeSheet(imagePaths, sheetPath) {
  const { width, height } = await sharp(imagePaths[0]).metadata();
  const cellHeight =
    Math.ceil((IMAGE_WIDTH * height) / width) + LABEL_HEIGHT + PADDING;
  const cells = await Promise.all(
    imagePaths.map((imagePath, index) =>
      createCellLayers(
        imagePath,
        (index % COLUMN_COUNT) * CELL_WIDTH + PADDING,
        Math.floor(index / COLUMN_COUNT) * cellHeight,
      ),
    ),
  );
  await sharp({
    create: {
      width: SHEET_WIDTH,
      height: Math.ceil(imagePaths.length / COLUMN_COUNT) * cellHeight,
      channels: 3,
      background: '#33333B',
    },
  })
    .composite(cells.flat())
    .toFile(sheetPath);
  return sheetPath;
}

/** Writes equal-sized images side by side to `<pathPrefix>_<n>.png`, and returns those paths. */
function writeOverviewSheets(imagePaths, pathPrefix) {
  fs.mkdirSync(path.dirname(pathPrefix), { recursive: true });
  return Promise.all(
    chunk(imagePaths, COLUMN_COUNT * ROWS_PER_SHEET).map((paths, index) =>
      writeSheet(paths, `${pathPrefix}_${index + 1}.png`),
    ),
  );
}

module.exports = { writeOverviewSheets };
