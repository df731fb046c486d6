const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build serves SQLite, the QR decoder and its fonts itself.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
