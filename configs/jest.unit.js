// Pure logic, the store and the views, with the phone's files and the stand-in engine.
const base = require('./jest.base')

module.exports = {
  ...base,
  displayName: 'unit',
  roots: ['src', 'scripts', 'test'],
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironmentOptions: { drawsViews: true },
  testPathIgnorePatterns: ['\\.(sound|soak|phone)\\.test\\.js$'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/mock-libraries.js',
    '<rootDir>/test/support/check-prop-types.js'
  ],
  transformIgnorePatterns: ['node_modules/(?!(@react-native|react-native|@shopify/react-native-skia|react-router-native))']
}
