const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const serverDirectoryPattern = new RegExp(
  `^${path.join(__dirname, 'server', path.sep).replace(/[^\w]/g, '\\$&')}`,
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment would add thousands of files to the watcher.
  resolver: { blockList: [serverDirectoryPattern] },
});
