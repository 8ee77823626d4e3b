/* eslint-env jest */
import { act, screen } from '@testing-library/react-native'

import { lifecycleActions } from '@core/lifecycle'
import { transportActions } from '@core/transport'
import { launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { press, showApp } from '@test/support/show-app'

usePretendPhone()

const NOTHING = { scenes: [], tracks: [], queueItems: [], mediaFiles: [] }

test.each([
  [['Open a', 'Delete track']],
  [['Open a', 'Open queue', 'Remove a.mp3']],
  [['Export mix']],
  [['Add sounds']]
])('the app stays up when all that it shows is taken away after %j', async buttons => {
  // The queue's list library gives Reanimated dependencies, for the web's sake, and is warned about each.
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const app = await launchWithTracks({})
  await app.do(transportActions.playAll(), transportActions.toggleSolo(app.trackIds[0]))
  await showApp(app)
  for (const button of buttons) await press(button)

  await act(() => app.do(lifecycleActions.documentLoaded({ ...app.document, ...NOTHING })))
  expect(screen.getByText(/^No sounds yet/, { includeHiddenElements: true })).toBeTruthy()
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
})
