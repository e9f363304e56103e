const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const defaults = getDefaultConfig(__dirname);

// Build output and the private Node hold thousands of files, none of them the app's.
const generated = ['.tools', 'dist', 'out', 'test-results'].map(
  (folder) => new RegExp(`^${escapeRegExp(path.join(__dirname, folder, path.sep))}`),
);

module.exports = mergeConfig(defaults, {
  resolver: { blockList: [defaults.resolver.blockList, generated].flat() },
});
