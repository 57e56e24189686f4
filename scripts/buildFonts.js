// Writes the fonts of src/assets/fonts whose recipe changed.
const fs = require('node:fs');
const path = require('node:path');
const { createSubset } = require('./fonts/fontTools');
const { listFontRecipes } = require('./fonts/recipes');
const {
  deleteOrphanFiles,
  hashContent,
  writeFileIfChanged,
} = require('./shared/generatedFiles');
const { ASSETS_DIRECTORY, FONTS_DIRECTORY } = require('./shared/paths');

const HASHES_PATH = path.join(ASSETS_DIRECTORY, 'fontHashes.json');

function getFileName({ name }) {
  return `${name}.ttf`;
}

function getOutputPath(recipe) {
  return path.join(FONTS_DIRECTORY, getFileName(recipe));
}

function hashRecipe({ sourcePath, ...options }) {
  return hashContent(JSON.stringify([path.basename(sourcePath), options]));
}

async function writeFont(recipe) {
  const font = recipe.characters
    ? await createSubset(recipe)
    : fs.readFileSync(recipe.sourcePath);
  writeFileIfChanged(getOutputPath(recipe), font);
  console.log(`${getFileName(recipe)}: ${Math.round(font.length / 1000)} KB`);
}

async function buildFonts() {
  const recipes = listFontRecipes();
  const previousHashes = JSON.parse(fs.readFileSync(HASHES_PATH, 'utf8'));
  const changedRecipes = recipes.filter(
    recipe =>
      previousHashes[recipe.name] !== hashRecipe(recipe) ||
      !fs.existsSync(getOutputPath(recipe)),
  );
  await Promise.all(changedRecipes.map(writeFont));

  const hashes = Object.fromEntries(
    recipes.map(recipe => [recipe.name, hashRecipe(recipe)]),
  );
  writeFileIfChanged(HASHES_PATH, `${JSON.stringify(hashes, null, 2)}\n`);
  deleteOrphanFiles(FONTS_DIRECTORY, '*.ttf', recipes.map(getFileName));
  console.log(`Built ${changedRecipes.length} of ${recipes.length} fonts`);
}

buildFonts();
