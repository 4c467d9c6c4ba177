const { getDefaultConfig } = require('expo/metro-config');

// A cached DOM component holds its absolute path, so two checkouts must not share cache entries.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };
