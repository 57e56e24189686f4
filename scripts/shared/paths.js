const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  PROJECT_DIRECTORY,
  ARTWORK_DIRECTORY: path.join(PROJECT_DIRECTORY, 'artwork'),
  ASSETS_DIRECTORY: path.join(PROJECT_DIRECTORY, 'src/assets'),
  FONTS_DIRECTORY: path.join(PROJECT_DIRECTORY, 'src/assets/fonts'),
  OUTPUT_DIRECTORY: path.join(PROJECT_DIRECTORY, 'output'),
  SOURCE_DIRECTORY: path.join(PROJECT_DIRECTORY, 'src'),
};
