const { getDefaultConfig } = require('expo/metro-config');

// Expo starts Metro in the directory of its project, which is this one or dev/.
const config = getDefaultConfig(process.cwd());

// A module is then loaded when it is first used, and not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
