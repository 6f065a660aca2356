const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const projectRoot = path.dirname(module.filename);
const sharedDirectories = ['assets', 'core', 'node_modules', 'src'];

module.exports = {
  ...getDefaultConfig(projectRoot),
  watchFolders: sharedDirectories.map((name) => path.resolve(projectRoot, '..', name)),
};
