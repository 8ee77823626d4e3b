/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native'
import Video from 'react-native-video'

import { launchWithTracks, ownFile, settle, usePretendPhone } from '@test/support/app-store'
import { press, showApp } from '@test/support/show-app'

usePretendPhone()

const player = () => screen.UNSAFE_queryByType(Video)

async function playVideo () {
  const app = await launchWithTracks()
  await app.pick([ownFile('Film #1.MOV', { kind: 'video' })])
  await showApp(app)
  await press('Open Film #1')
  await press('Play Film #1')
  await act(settle)
  return app
}

test('the phone’s player gets a file with its ending, and neither the sound nor the screen', async () => {
  await playVideo()
  expect(player().props.source.uri).toMatch(/^file:\/\/\/.*\/media\/\w+\.mov$/)
  expect(player().props).toMatchObject({
    muted: true,
    disableFocus: true,
    preventsDisplaySleepDuringVideoPlayback: false
  })
})

test('there is no player in the background, and a failed one leaves the track playing', async () => {
  const app = await playVideo()
  await act(() => app.setAppState('background'))
  expect(player()).toBeNull()
  await act(() => app.setAppState('active'))
  await act(settle)

  fireEvent(player(), 'error')
  expect(screen.getByText('Can’t show this picture')).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Pause Film #1' })).toBeTruthy()
})
