const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build serves SQLite, the QR decoder and its fonts itself.
config.resolver.assetExts.push('wasm', 'woff2');

// A module runs when it is first used, so the task list does not wait for every other screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// On two cores the default is one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
