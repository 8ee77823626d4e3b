// Pure logic, the store and the views, with the phone's files and the stand-in engine.
module.exports = {
  displayName: 'unit',
  rootDir: '..',
  roots: ['src', 'scripts', 'test'],
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testPathIgnorePatterns: ['\\.(sound|phone)\\.test\\.js$'],
  testTimeout: 120000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/mock-libraries.js'
  ],
  transformIgnorePatterns: ['node_modules/(?!(@react-native|react-native|@shopify/react-native-skia|react-router-native))']
}
