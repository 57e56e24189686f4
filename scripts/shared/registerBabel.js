// Lets a command-line script require() the ES modules under src/ and dev/.
const path = require('node:path');
const { PROJECT_DIRECTORY, SOURCE_DIRECTORY } = require('./paths');

require('@babel/register')({
  cwd: PROJECT_DIRECTORY,
  only: [SOURCE_DIRECTORY, path.join(PROJECT_DIRECTORY, 'dev')],
  cache: false,
});
