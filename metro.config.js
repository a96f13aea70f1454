const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('glb');
// React Native's own defaults. Inline requires evaluate a module at its first use instead of at
// launch, and Expo's import support would add a getter to the bundle for every export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
