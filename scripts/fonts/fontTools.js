const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const fontkit = require('fontkit');
const escape = require('lodash/escape');

// The interpreter that has fontTools; Debian's python3-fonttools by default.
const PYTHON_PATH = process.env.PYTHON_PATH ?? '/usr/bin/python3';
const NAME_IDS = {
  copyright: 0,
  family: 1,
  subfamily: 2,
  uniqueId: 3,
  fullName: 4,
  postScriptName: 6,
  description: 10,
  licence: 13,
};

function runFontTools(tool, args) {
  return promisify(execFile)(PYTHON_PATH, ['-m', `fontTools.${tool}`, ...args]);
}

function formatNameTable(names) {
  const records = Object.entries(names).map(
    ([key, value]) =>
      `<namerecord nameID="${NAME_IDS[key]}" platformID="3" platEncID="1" langID="0x409">${escape(value)}</namerecord>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><ttFont><name>${records.join('')}</name></ttFont>`;
}

/** Replaces the names in the file at `fontPath`, keeping its copyright and licence. */
async function renameFont(fontPath, { name, description }) {
  const font = fontkit.openSync(fontPath);
  const nameTablePath = `${fontPath}.ttx`;
  fs.writeFileSync(
    nameTablePath,
    formatNameTable({
      copyright: font.copyright,
      family: name,
      subfamily: 'Regular',
      uniqueId: name,
      fullName: name,
      postScriptName: name,
      description,
      licence: font.getName('license'),
    }),
  );
  await runFontTools('ttx', [
    '--no-recalc-timestamp',
    ...['-m', fontPath],
    ...['-o', fontPath],
    nameTablePath,
  ]);
}

/**
 * Scales every outline of the file at `fontPath` by `scale`, moves it by
 * `offsetX` and `offsetY`, and sets the font's `ascent` and `descent`.
 */
async function alignOutlines(fontPath, alignment) {
  const { scale, offsetX, offsetY, ascent, descent } = alignment;
  const xmlPath = `${fontPath}.ttx`;
  const moveX = x => Math.round(x * scale + offsetX);
  const moveY = y => Math.round(y * scale + offsetY);
  await runFontTools('ttx', ['-o', xmlPath, fontPath]);
  const xml = fs
    .readFileSync(xmlPath, 'utf8')
    .replace(
      /<pt x="(-?\d+)" y="(-?\d+)"/g,
      (_match, x, y) => `<pt x="${moveX(x)}" y="${moveY(y)}"`,
    )
    .replace(
      /(<component [^>]*)x="(-?\d+)" y="(-?\d+)"/g,
      (_match, start, x, y) =>
        `${start}x="${Math.round(x * scale)}" y="${Math.round(y * scale)}"`,
    )
    .replace(/lsb="(-?\d+)"/g, (_match, x) => `lsb="${moveX(x)}"`)
    .replace(/<ascent value="\d+"/, `<ascent value="${ascent}"`)
    .replace(/<descent value="-\d+"/, `<descent value="${descent}"`);
  fs.writeFileSync(xmlPath, xml);
  await runFontTools('ttx', ['--no-recalc-timestamp', '-o', fontPath, xmlPath]);
}

/** Returns the bytes of the font that holds only `recipe.characters`. */
async function createSubset(recipe) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dino-steps-font-'));
  const charactersPath = path.join(directory, 'characters.txt');
  const subsetPath = path.join(directory, 'subset.ttf');
  try {
    fs.writeFileSync(charactersPath, recipe.characters);
    await runFontTools('subset', [
      recipe.sourcePath,
      `--font-number=${recipe.faceIndex ?? 0}`,
      `--text-file=${charactersPath}`,
      `--output-file=${subsetPath}`,
      '--name-IDs=*',
      '--no-hinting',
      '--layout-features=kern',
      '--drop-tables+=BASE,FFTM,VORG,vhea,vmtx',
    ]);
    if (recipe.alignment) {
      await alignOutlines(subsetPath, recipe.alignment);
    }
    if (recipe.description) {
      await renameFont(subsetPath, recipe);
    }
    return fs.readFileSync(subsetPath);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

module.exports = { createSubset };
