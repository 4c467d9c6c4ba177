const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [join(__dirname, '..')] };
