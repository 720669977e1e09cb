const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// dev/ is its own Expo project, so Metro must be told about the directories beside it.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.data|screens-out|test-results)[\\/]/,
].flat();

module.exports = config;
