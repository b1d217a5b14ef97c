const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { extendMetroConfig } = require('../scripts/extendMetroConfig');

const config = extendMetroConfig(getDefaultConfig(__dirname));

// The app's source is outside this project's root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
