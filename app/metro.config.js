const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Packages are hoisted to the repository's root, and the app imports `domain`.
const root = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'domain'].map(name => path.join(root, name)),
});
