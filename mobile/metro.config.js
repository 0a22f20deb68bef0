const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The app imports react-hook-form and its zod resolver requires it, which would bundle two builds. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
  watchFolders: [path.resolve(__dirname, '..')],
});
