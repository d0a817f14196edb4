const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('lodash');
const path = require('node:path');

const excludedDirectories = ['server', 'build'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: excludedDirectories.map(
      name => new RegExp(`^${escapeRegExp(path.join(__dirname, name, '/'))}`),
    ),
  },
});
