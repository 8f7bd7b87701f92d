const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The routes and the source are in the parent project.
config.watchFolders = [resolve(__dirname, '..')];
// The entry references the phone's services too, and expo-sqlite's web build imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
