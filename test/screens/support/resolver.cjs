const workletsResolver = require('react-native-worklets/jest/resolver');

// The bottom sheet's CommonJS build crashes on opening. Its source is what Metro ships anyway.
const packageFilter = manifest =>
  manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) => workletsResolver(request, { ...options, packageFilter });
