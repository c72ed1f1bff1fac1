const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const workspace = { watchFolders: [path.resolve(__dirname, '../..')] };

module.exports = withNativeWind(mergeConfig(getDefaultConfig(__dirname), workspace), {
  input: './global.css',
  inlineRem: 16,
});
