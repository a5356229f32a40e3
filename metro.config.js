const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Large or frequently rewritten directories that hold no module of the app. */
const EXCLUDED_DIRECTORIES = [
  'build',
  'coverage',
  'screenshots',
  'server',
  'test-results',
];

function buildDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(buildDirectoryPattern) },
});
