const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a screen costs nothing until opened.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true }
});

module.exports = withNativewind(config, {
  disableTypeScriptGeneration: true
});
