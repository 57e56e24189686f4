const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const outputDirectory = path.join(__dirname, 'output', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: [new RegExp(`^${escapeRegExp(outputDirectory)}`)],
  },
});
