const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phones = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);

// The app's source lies above this project, and expo-sqlite runs in the browser as WebAssembly.
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

config.transformer.getTransformOptions = phones.transformer.getTransformOptions;

module.exports = config;
