// The real sagas and the real engine, with the phone's files, on the audio core in the folder that PHONE_ENGINE names.
const { phoneEnginePath } = require('../scripts/host/bundle')
const base = require('./jest.base')

module.exports = {
  ...base,
  displayName: 'phone',
  roots: ['test'],
  testMatch: ['**/*.phone.test.js'],
  moduleFileExtensions: ['native.js', 'js', 'json'],
  testEnvironmentOptions: { customExportConditions: ['react-native', 'browser'] },
  moduleNameMapper: {
    ...base.moduleNameMapper,
    '^react-native-audio-api$': `${phoneEnginePath()}/index.cjs`,
    '^(react-native(-fs|-quick-base64|-share|-zip-archive)?)$': '<rootDir>/test/doubles/$1.js',
    '^react-native-storage$': 'react-native-storage/src/storage.js',
    '^@react-native-documents/picker$': '<rootDir>/test/doubles/documents-picker.js',
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest'
  },
  transformIgnorePatterns: ['\\.cjs$', 'node_modules/(?!(@react-native|react-native|mediabunny|nanoid))']
}
