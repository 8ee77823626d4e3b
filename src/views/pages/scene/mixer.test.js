/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native'

import { lifecycleActions } from '@core/lifecycle'
import { getPositionMs } from '@core/positions'
import { getSelectedTrackId, selectionActions } from '@core/selection'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { launchWithTracks, ownFile, usePretendPhone } from '@test/support/app-store'
import { adjust, press, showApp } from '@test/support/show-app'

const HOUR = { durationMs: 3600000 }

usePretendPhone()

async function showTracks (...descriptions) {
  const app = await launchWithTracks(...descriptions)
  await showApp(app)
  return app
}

const rowNotes = () => screen.getAllByLabelText(/^Open /).map(({ props }) => props.accessibilityHint)
const positionsMs = app => app.trackIds.map(id => app.get(getPositionMs, id))

test('rows say what plays, what master play would bring back, and what has finished', async () => {
  const app = await showTracks(HOUR, HOUR, { durationMs: 500 })
  await press('Play all')
  await press('Pause b')
  await act(() => app.play(1000))
  expect(rowNotes()).toEqual(['Playing', 'Off', 'Finished'])

  await press('Pause all')
  expect(rowNotes()).toEqual(['Ready', 'Off', 'Finished'])
  expect(screen.getByText('1 of 3 ready')).toBeTruthy()

  await press('Repeat c', 'switch')
  expect(app.tracks.map(({ repeat }) => repeat)).toEqual([false, false, true])
  expect(rowNotes()).toEqual(['Ready', 'Off', 'Ready'])
})

test('one tap hears a track alone, which is plain while it lasts, and one brings the mix back', async () => {
  await showTracks(HOUR, HOUR)
  await press('Play all')
  await press('Hear b alone', 'switch')
  expect(rowNotes()).toEqual(['Muted', 'Playing'])
  await press('Hear a alone', 'switch')
  expect(rowNotes()).toEqual(['Playing', 'Muted'])
  expect(screen.getByText('Only a')).toBeTruthy()

  await press('Hear all')
  expect(rowNotes()).toEqual(['Playing', 'Playing'])
  expect(screen.queryByText('Only a')).toBeNull()

  await press('Pause all')
  await press('Hear a alone', 'switch')
  await press('Stop')
  expect(rowNotes()).toEqual(['Ready', 'Ready'])
})

test("the bar under the pad serves the selected track, which a row's number or page selects", async () => {
  const app = await showTracks(HOUR, HOUR)
  await press('Select b')
  await press('Forward 30 seconds in b')
  await press('Back 10 seconds in b')
  await adjust('Distance of b', 'increment')
  expect(positionsMs(app)).toEqual([0, 20000])
  expect(app.tracks.map(({ distance }) => distance)).toEqual([1, 1.1])

  await act(() => app.do(selectionActions.select(app.trackIds[0])))
  expect(screen.getByLabelText('Select a')).toBeSelected()
  expect(screen.getByLabelText('Select b')).not.toBeSelected()
  await press('Open b')
  expect(app.get(getSelectedTrackId)).toBe(app.trackIds[1])

  await press('Back')
  await act(() => app.pick([ownFile('Book.mp3')]))
  fireEvent(screen.getByTestId('track-list'), 'contentSizeChange', 390, 300)
  expect(screen.getByLabelText('Back 10 seconds in Book')).toBeTruthy()
})

test('Restart takes one tap, and asks only where it would lose a place far into a work', async () => {
  const app = await showTracks(HOUR, HOUR)
  const [book, rain] = app.trackIds
  const { seek } = transportActions
  await act(() => app.do(mixTrackActions.edit(rain, { repeat: true }), seek(book, 60000), seek(rain, 900000)))
  await press('Restart mix')
  expect(positionsMs(app)).toEqual([0, 0])
  expect(rowNotes()).toEqual(['Playing', 'Playing'])

  await act(() => app.do(seek(book, 900000)))
  await press('Restart mix')
  expect(screen.getByText('You will lose your place in “a”, at 15:00.')).toBeTruthy()
  expect(positionsMs(app)).toEqual([900000, 0])
  await press('Restart')
  expect(positionsMs(app)).toEqual([0, 0])

  await act(() => app.do(transportActions.pauseOne(book), seek(book, 900000), seek(rain, 5000)))
  await press('Restart mix')
  expect(positionsMs(app)).toEqual([900000, 0])
})

test('in a three-hour work, row and page say the part, and the page moves by part, skip and second', async () => {
  const app = await launchWithTracks(HOUR)
  await app.pick(['Middle.mp3', 'Outro.mp3'].map(name => ownFile(name, HOUR)), app.trackIds[0])
  await showApp(app)
  expect(rowNotes()).toEqual(['Ready, Part 1 of 3'])

  await press('Open a')
  for (const name of ['Next part', 'Next part']) await press(name)
  expect(screen.getByLabelText('Next part')).toBeDisabled()
  for (const name of ['Previous part', 'Forward 30 seconds', 'Back 10 seconds']) await press(name)
  expect(positionsMs(app)).toEqual([3620000])
  expect(screen.getByText('Part 2 of 3')).toBeTruthy()
  expect(screen.getByText('Middle.mp3')).toBeTruthy()

  await press('Go to a time')
  for (const [unit, text] of [['Hours', '2'], ['Minutes', '13'], ['Seconds', '7']]) {
    fireEvent.changeText(screen.getByLabelText(unit), text)
  }
  await press('Go')
  expect(positionsMs(app)).toEqual([7987000])
  await press('Back')
  expect(rowNotes()).toEqual(['Ready, Part 3 of 3'])
})

test('in the queue, a stray tap on a part can be undone, and removing the part under way asks first', async () => {
  const app = await launchWithTracks(HOUR)
  await app.pick([ownFile('Outro.mp3', HOUR)], app.trackIds[0])
  await app.do(transportActions.seek(app.trackIds[0], 4000000))
  await showApp(app)
  for (const name of ['Open a', 'Open queue', 'Go to Outro.mp3']) await press(name)
  expect(positionsMs(app)).toEqual([3600000])
  for (const name of ['Undo', 'Remove Outro.mp3']) await press(name)
  expect(positionsMs(app)).toEqual([4000000])
  await press('Remove')
  expect(app.tracks[0].queue).toHaveLength(1)
})

test('the screen survives a restore that changes the theme and every track at once', async () => {
  const app = await showTracks(HOUR)
  await act(() => app.wait())
  const other = JSON.parse(JSON.stringify(await app.stored()).replaceAll(app.trackIds[0], 'other'))
  await act(() => app.do(lifecycleActions.documentLoaded({ ...other, settings: { ...other.settings, theme: 't3' } })))
  expect([app.trackIds, rowNotes()]).toEqual([['other'], ['Ready']])
})
