const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `inlineRequires` evaluates a module on first use, so a start pays only for the screen that opens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
