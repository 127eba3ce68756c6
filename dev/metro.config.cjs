/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// A photo that the demo's server saves is not a change to the app.
config.resolver.blockList = [config.resolver.blockList, /(^|[\\/])dev[\\/]data[\\/]/].flat();
// SQLite and the QR decoder are WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: require.resolve('../theme/global.css'),
  configPath: require.resolve('../tailwind.config.cjs'),
  disableTypeScriptGeneration: true,
});
