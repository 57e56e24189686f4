// Lets a command-line script require() the ES modules under src/.
const { PROJECT_DIRECTORY, SOURCE_DIRECTORY } = require('./paths');

require('@babel/register')({
  cwd: PROJECT_DIRECTORY,
  only: [SOURCE_DIRECTORY],
  cache: false,
});
