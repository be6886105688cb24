const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(
  ...['src', 'test', 'assets'].map((directory) => path.join(__dirname, '..', directory)),
);

module.exports = config;
