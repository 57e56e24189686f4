const path = require('node:path');
const glob = require('fast-glob');
const once = require('lodash/once');

const EFFECTS_DIRECTORY = path.join(__dirname, 'effects');

/** Returns `[name, recipe]` for every export of every file in effects/. */
const listEffectRecipes = once(() =>
  glob
    .sync('*.js', { cwd: EFFECTS_DIRECTORY, absolute: true })
    .flatMap(filePath => Object.entries(require(filePath))),
);

function getEffectRecipe(effectName) {
  const matches = listEffectRecipes().filter(([name]) => name === effectName);
  if (matches.length !== 1) {
    throw new Error(
      `Effect "${effectName}" has ${matches.length} recipes in scripts/audio/effects/; expected 1`,
    );
  }
  return matches[0][1];
}

module.exports = { getEffectRecipe, listEffectRecipes };
