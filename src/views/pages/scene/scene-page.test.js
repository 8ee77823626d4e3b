/* eslint-env jest */
import { act, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { frameOf, toPoint } from '@components/pad/geometry'
import SeekBar from '@components/seek-bar/seek-bar'
import TrackRow from '@components/track-row/track-row'
import { noticeActions } from '@core/notices'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { adjust, press, showApp } from '@test/support/show-app'

// The real components, with their renders counted.
function mockCounted (path) {
  return { __esModule: true, default: jest.fn(jest.requireActual(path).default) }
}
jest.mock('@components/track-row/track-row', () => mockCounted('../../components/track-row/track-row'))
jest.mock('@components/seek-bar/seek-bar', () => mockCounted('../../components/seek-bar/seek-bar'))

const FRAME_MS = 17

usePretendPhone()
beforeEach(() => [TrackRow, SeekBar].forEach(component => component.mockClear()))

const renderedIds = component => [...new Set(component.mock.calls.splice(0).map(([{ trackId }]) => trackId))]

async function showPlaying (trackCount) {
  const app = await launchWithTracks(...Array(trackCount).fill({}))
  await app.do(transportActions.playAll())
  await showApp(app)
  expect(renderedIds(TrackRow)).toEqual(app.trackIds)
  expect(renderedIds(SeekBar)).toEqual(app.trackIds)
  return app
}

test('a drag reaches the engine once a frame, with the last place, and redraws no row', async () => {
  const app = await showPlaying(8)
  await act(() => app.do(mixTrackActions.edit(app.trackIds[0], { x: -0.5 })))
  const setPan = jest.spyOn(app.engine, 'setPan')
  const { width, height } = screen.getByTestId('pad').props.style
  const frame = frameOf(width, height)
  const { x, y } = toPoint(app.tracks[0], frame)
  const touch = (handler, share) => getByGestureTestId('pad-fingers').handlers[handler]({
    changedTouches: [{ id: 0, x: x + share * frame.travel, y }]
  })
  await act(() => app.wait(FRAME_MS))

  await act(async () => touch('onTouchesDown', 0))
  for (const shares of [[0.1, 0.2, 0.3], [0.4, 0.5], [0.9, 2]]) {
    await act(async () => {
      shares.forEach(share => touch('onTouchesMove', share))
      await app.wait(FRAME_MS)
    })
  }

  expect(setPan.mock.calls).toEqual([-0.2, 0, 1].map(pan => [app.trackIds[0], pan]))
  expect(renderedIds(TrackRow)).toEqual([])
  expect(renderedIds(SeekBar)).toEqual([])
})

test("a tick redraws only the playing tracks' progress bars, and a volume no row", async () => {
  const app = await showPlaying(3)
  const [first, second, third] = app.trackIds
  await press('Pause b')
  // The first loses the selection.
  expect(renderedIds(TrackRow)).toEqual([second, first])
  renderedIds(SeekBar)

  await act(() => app.play(1000))
  expect(renderedIds(SeekBar)).toEqual([first, third])
  expect(renderedIds(TrackRow)).toEqual([])

  await adjust('Volume of c', 'increment')
  expect(renderedIds(TrackRow)).toEqual([])
  expect(app.tracks[2].volume).toBe(1.05)
})

test('under a page no row redraws, and the rows have caught up when it closes', async () => {
  const app = await showPlaying(2)
  await press('Open a')
  await adjust('Volume', 'increment')
  await act(() => app.play(1000))
  expect(renderedIds(TrackRow)).toEqual([])
  expect(renderedIds(SeekBar)).toEqual([app.trackIds[0]])

  await press('Back')
  expect(screen.getByRole('adjustable', { name: 'Volume of a' })).toHaveAccessibilityValue({ text: '105%' })
  expect(screen.getByRole('adjustable', { name: 'Progress of b' })).toHaveAccessibilityValue({ text: /^1 second of/ })
})

test('the rows keep moving behind a sheet, where they can be seen', async () => {
  const app = await showPlaying(2)
  await press('Add sounds')
  await act(() => app.play(1000))
  expect(renderedIds(SeekBar)).toEqual(app.trackIds)
})

test('a screen reader can move a dot every way, seek, and switch mode', async () => {
  const app = await showPlaying(1)
  for (const action of ['Centre', 'decrement', 'Move forwards', 'Move forwards', 'Move farther']) await adjust('Position of a', action)
  expect(app.tracks[0].toObject()).toMatchObject({ x: -0.1, y: 0.2, distance: 1.25 })
  expect(screen.getByRole('adjustable', { name: 'Position of a' })).toHaveAccessibilityValue({ text: /^10% left, 20% in front/ })

  await adjust('Progress of a', 'increment')
  expect(app.engine.positionMs(app.trackIds[0])).toBe(3000)

  await press('Stereo mode for a')
  expect(app.tracks[0].mode).toBe('spatial')
})

test('a toast goes by itself, and a sticky one waits to be dismissed', async () => {
  const app = await showPlaying(1)
  await act(() => app.do(noticeActions.showError('Staying', { isSticky: true }), noticeActions.showError('Passing')))
  expect(screen.getByText('Passing')).toBeTruthy()

  for (let count = 0; count < 4; count++) await act(() => app.wait(5000))
  expect(screen.queryByText('Passing')).toBeNull()
  expect(screen.getByText('Staying')).toBeTruthy()
  await press('Dismiss')
  expect(app.notices).toEqual([])
})
