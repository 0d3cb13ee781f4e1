const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|var)\/.*/].flat();

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
