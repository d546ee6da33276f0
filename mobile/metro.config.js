const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The `@/` and `@domain/` aliases come from tsconfig.json. Metro only sees files in the folders that it watches.
config.watchFolders = [__dirname, path.join(__dirname, '../domain'), path.join(__dirname, '../node_modules')];

module.exports = config;
