// Prints the catalog as JSON. docs/content.md describes the format.
require('./shared/registerBabel');
const { createContentExport } = require('./content/contentExport');

process.stdout.write(`${JSON.stringify(createContentExport(), null, 2)}\n`);
