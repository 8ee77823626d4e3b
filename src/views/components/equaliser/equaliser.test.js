/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import { PointerType } from 'react-native-gesture-handler'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { equaliserActions, getOwnPresets } from '@core/equaliser'
import { transportActions } from '@core/transport'
import { launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { adjust, press, showApp } from '@test/support/show-app'

const BASS = 'Bass, 60 hertz'
const LIMITER_CUE = 'The limiter is turning the mix down'
const mockRowRenders = jest.fn()

jest.mock('@components/track-row/track-row', () => {
  const TrackRow = jest.requireActual('@components/track-row/track-row').default
  return props => {
    mockRowRenders()
    return <TrackRow {...props} />
  }
})

usePretendPhone()

async function openTrack () {
  const app = await launchWithTracks({}, {})
  await showApp(app)
  await press('Open a')
  return app
}

const spokenValue = name => screen.getByRole('adjustable', { name }).props.accessibilityValue.text
const wait = (app, durationMs) => act(() => app.wait(durationMs))

// The finger goes down at 500 and is reported at each height, with no time in between.
function startDrag (band, pointerType = PointerType.TOUCH) {
  const { onBegin, onStart, onUpdate, onEnd } = getByGestureTestId(`band-drag-${band}`).handlers
  act(() => {
    onBegin({ absoluteY: 500 })
    onStart({ absoluteY: 500 })
  })
  return {
    moveTo: (...heights) => act(async () => heights.forEach(absoluteY => onUpdate({ absoluteY, pointerType }))),
    lift: () => act(async () => onEnd({ pointerType }, true)),
    cancel: () => act(async () => onEnd({ pointerType }, false))
  }
}

test('a screen reader hears the band, the unit and the state, and can step it', async () => {
  const app = await openTrack()
  expect(spokenValue(BASS)).toBe('0 decibels')
  for (let step = 0; step < 6; step++) await adjust(BASS, 'increment')
  expect(spokenValue(BASS)).toBe('plus 3 decibels')

  for (let step = 0; step < 2; step++) await adjust('Clarity, 3.6 kilohertz', 'decrement')
  expect(spokenValue('Clarity, 3.6 kilohertz')).toBe('minus 1 decibel')
  expect(app.tracks[0].eq).toEqual([3, 0, 0, -1, 0])

  await press('Bypass equaliser', 'switch')
  expect(screen.getByRole('switch', { name: 'Bypass equaliser' })).toBeChecked()
})

test('a drag of two bands reaches the engine once a frame, redraws no row and is one undo step', async () => {
  const app = await openTrack()
  const setEqBands = jest.spyOn(app.engine, 'setEqBands')
  expect(mockRowRenders).toHaveBeenCalled()
  mockRowRenders.mockClear()

  const [bass, treble] = [0, 4].map(band => startDrag(band, PointerType.MOUSE))
  await bass.moveTo(490, 480, 475)
  await treble.moveTo(520, 700)
  expect(setEqBands).not.toHaveBeenCalled()
  await wait(app, 17)
  await bass.moveTo(440, 300)
  await bass.lift()
  await treble.lift()
  await wait(app, 100)

  expect(setEqBands.mock.calls.map(([, bandsDb]) => bandsDb)).toEqual([[3, 0, 0, 0, -12], [12, 0, 0, 0, -12]])
  expect(mockRowRenders).not.toHaveBeenCalled()
  await press('Undo equaliser change')
  expect(app.tracks[0].eq).toEqual([0, 0, 0, 0, 0])
  expect(screen.getByRole('button', { name: 'Undo equaliser change' })).toBeDisabled()
})

test('a flick is never heard, a fast drag is once it stops, and a drag that the system takes away is put back', async () => {
  const app = await openTrack()
  const setEqBands = jest.spyOn(app.engine, 'setEqBands')
  const flick = startDrag(0)
  await flick.moveTo(450, 300)
  await wait(app, 40)
  await flick.lift()
  await wait(app, 500)
  expect(setEqBands).not.toHaveBeenCalled()

  const drag = startDrag(0)
  await drag.moveTo(450, 300)
  await wait(app, 150)
  expect(app.tracks[0].eq[0]).toBe(12)
  await drag.cancel()
  expect(app.tracks[0].eq[0]).toBe(0)
  expect(screen.getByRole('button', { name: 'Undo equaliser change' })).toBeDisabled()
})

test('the step buttons act on the band last touched', async () => {
  const app = await openTrack()
  await startDrag(3).lift()
  for (const name of ['Lower Clarity', 'Lower Clarity', 'Lower Clarity', 'Raise Clarity']) await press(name)
  expect(app.tracks[0].eq).toEqual([0, 0, 0, -1, 0])
})

test('saving under the name of an own preset offers to replace it', async () => {
  const app = await openTrack()
  for (const [preset, name, button] of [['Cut rumble', 'Night', 'Save'], ['Sleep', 'night', 'Replace']]) {
    await press(preset, 'radio')
    await press('Save preset')
    fireEvent.changeText(screen.getByLabelText('Preset name'), name)
    await press(button)
  }
  expect(app.get(getOwnPresets)).toMatchObject([{ name: 'night', eq: app.tracks[0].eq }])
  expect(screen.getByRole('radio', { name: 'night' })).toBeChecked()
  expect(screen.getByRole('radio', { name: 'Sleep' })).not.toBeChecked()
})

test('a comparison is put in words, which answer to a cut without a new reading', async () => {
  const app = await openTrack()
  const [trackId, otherId] = app.trackIds
  const toneAt910Hz = db => new Float32Array(2048).fill(-Infinity).fill(db, 84, 86)
  await act(() => app.do(transportActions.playOne(trackId)))
  await press('Compare with another track')
  await press('b, track 2', 'radio')
  expect(screen.getByText('Play b too, to compare')).toBeTruthy()

  await act(() => app.do(transportActions.playOne(otherId)))
  expect(screen.getByText('Listening to b')).toBeTruthy()
  act(() => {
    for (let reading = 0; reading < 30; reading++) {
      app.engine.sendSpectrum(otherId, toneAt910Hz(-40), toneAt910Hz(-Infinity))
      app.engine.sendSpectrum(trackId, toneAt910Hz(-36), toneAt910Hz(-Infinity))
    }
  })
  expect(screen.getByText('Covers b in Middle')).toBeTruthy()
  expect(spokenValue('Middle, 910 hertz')).toBe('0 decibels, covers b')
  await press('Room for voice', 'radio')
  expect(screen.getByText('Does not cover b')).toBeTruthy()
  await press('Bypass equaliser', 'switch')
  expect(screen.getByText('Covers b in Middle')).toBeTruthy()

  await press('Back')
  expect(app.engine.emitter.eventNames().filter(name => /spectrum|limiter/.test(name))).toEqual([])
})

test('the spectrum is watched only while its track plays and the graph can be seen', async () => {
  const app = await openTrack()
  const [trackId, otherId] = app.trackIds
  const isWatched = () => app.engine.emitter.listenerCount(`spectrum:${trackId}`) > 0
  const scrollGraphTo = y => View.prototype.measureInWindow.mockImplementation(report => report(0, y, 390, 280))
  scrollGraphTo(300)

  await act(() => app.do(transportActions.playOne(otherId)))
  expect(isWatched()).toBe(false)
  await act(() => app.do(transportActions.playOne(trackId)))
  expect(isWatched()).toBe(true)

  for (const [hide, show] of [
    [() => app.setAppState('background'), () => app.setAppState('active')],
    [() => scrollGraphTo(-300), () => scrollGraphTo(0)],
    [() => app.do(transportActions.pauseAll()), () => app.do(transportActions.playAll())]
  ]) {
    await act(async () => { await hide() })
    await wait(app)
    expect(isWatched()).toBe(false)
    await act(async () => { await show() })
    await wait(app)
    expect(isWatched()).toBe(true)
  }

  await press('Back')
  expect(isWatched()).toBe(false)
})

test('the limiter cue stays long enough to read', async () => {
  const app = await openTrack()
  await act(() => app.do(transportActions.playAll()))
  expect(screen.queryByLabelText(LIMITER_CUE)).toBeNull()
  act(() => [true, false].forEach(isLimiting => app.engine.sendLimiting(isLimiting)))
  await wait(app, 500)
  expect(screen.getByLabelText(LIMITER_CUE)).toBeTruthy()
  await wait(app, 500)
  expect(screen.queryByLabelText(LIMITER_CUE)).toBeNull()
})

test('a row shows a curve only while its equaliser changes the sound', async () => {
  const app = await launchWithTracks({}, {})
  const [trackId] = app.trackIds
  await showApp(app)
  expect(screen.queryAllByLabelText('Equaliser on')).toHaveLength(0)
  await act(() => app.do(equaliserActions.setBands(trackId, { 1: 0.5 })))
  expect(screen.queryAllByLabelText('Equaliser on')).toHaveLength(1)
  await act(() => app.do(equaliserActions.setBypassed(trackId, true)))
  expect(screen.queryAllByLabelText('Equaliser on')).toHaveLength(0)
})
