const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies above this project, and expo-sqlite runs in the browser as WebAssembly.
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

// As on phones, a module runs when it is first used, so a launch pays for one screen only.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
