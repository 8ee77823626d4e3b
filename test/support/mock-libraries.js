/* eslint-env jest */
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-documents/picker', () => require('../doubles/documents-picker'))
jest.mock('react-native-fs', () => require('../doubles/react-native-fs'))
jest.mock('react-native-quick-base64', () => require('../doubles/react-native-quick-base64'))
jest.mock('react-native-audio-api', () => require('../doubles/react-native-audio-api'))
jest.mock('react-native-share', () => require('../doubles/react-native-share'))
jest.mock('react-native-zip-archive', () => require('../doubles/react-native-zip-archive'))
require('react-native').NativeModules.MixerSystem = require('../doubles/mixer-system').createMixerSystem().methods

// As on a phone. Without it react-redux takes this for a server, and connected views miss updates.
global.navigator = { product: 'ReactNative' }
