// Usage: npm run contact-sheet -- [--output FILE] [--columns N] GLOB...
// Each GLOB is relative to artwork/.
const path = require('node:path');
const { parseArgs } = require('node:util');
const { listArtwork } = require('./illustrations/artwork');
const { writeContactSheet } = require('./illustrations/contactSheet');
const { OUTPUT_DIRECTORY } = require('./shared/paths');

async function buildContactSheet() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: {
        type: 'string',
        default: path.join(OUTPUT_DIRECTORY, 'contact-sheet.png'),
      },
      columns: { type: 'string', default: '6' },
    },
  });
  const artworks = listArtwork(positionals);
  if (artworks.length === 0) {
    throw new Error(`No file in artwork/ matches "${positionals.join(' ')}"`);
  }
  await writeContactSheet(artworks, values.output, Number(values.columns));
  console.log(`${artworks.length} drawings in ${values.output}`);
}

buildContactSheet();
