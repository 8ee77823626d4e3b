/* eslint-env jest */
import { describeWholeApp } from '@test/support/walk-app'

// React Native's jest preset resolves to the files for iOS.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android')
)
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android')
)

describeWholeApp('android')
