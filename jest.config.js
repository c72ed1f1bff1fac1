const UNCOMPILED = [
  '(@react-native|react-native)[^/]*',
  '@(react-navigation|gorhom|shopify|reduxjs)',
  'nativewind|lucide-react-native|uuid|immer|react-redux|react-error-boundary|standard-navigation',
];

export default {
  preset: '@react-native/jest-preset',
  clearMocks: true,
  roots: ['test/screens'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/screens/support/setup.ts'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }] },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  // With an empty cache, the first test also compiles every module that it loads.
  testTimeout: 300_000,
};
