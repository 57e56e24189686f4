// Writes the Lottie files of src/assets/animations.
const path = require('node:path');
const { createConfettiAnimation } = require('./animations/confetti');
const { createStarAnimation } = require('./animations/star');
const { writeFileIfChanged } = require('./shared/generatedFiles');
const { ASSETS_DIRECTORY } = require('./shared/paths');

for (const animation of [createStarAnimation(), createConfettiAnimation()]) {
  const outputPath = path.join(
    ASSETS_DIRECTORY,
    'animations',
    `${animation.nm}.json`,
  );
  writeFileIfChanged(outputPath, `${JSON.stringify(animation)}\n`);
  console.log(`Wrote ${outputPath}`);
}
