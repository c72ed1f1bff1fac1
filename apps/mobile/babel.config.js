module.exports = {
  // NativeWind's preset also adds the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
