/* eslint-env jest */
import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { press, showApp } from '@test/support/show-app'

usePretendPhone()

test.each([
  ['ios', /iOS shows no lock-screen controls/],
  ['android', /Android reports no calls or alarms/]
])('%s: playing alongside other apps says what it costs, and is saved', async (system, cost) => {
  const app = await launchWithTracks()
  jest.replaceProperty(Platform, 'OS', system)
  await showApp(app)
  await press('Settings')
  expect(screen.getByText(cost)).toBeTruthy()

  await press('Play alongside other apps', 'switch')
  await act(app.wait)
  expect((await app.stored()).settings.mixWithOthers).toBe(true)
})
