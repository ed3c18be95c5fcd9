const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// This directory is an npm workspace, so that Metro can serve files from the root of the repository.
const config = getDefaultConfig(__dirname);
config.watchFolders.push(...['core', 'src'].map((directory) => path.resolve(__dirname, '../..', directory)));
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
