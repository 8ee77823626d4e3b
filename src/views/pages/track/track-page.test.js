/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native'

import { launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { adjust, press, showApp } from '@test/support/show-app'

usePretendPhone()

async function openTrack (description = {}) {
  const app = await launchWithTracks(description)
  await showApp(app)
  await press('Open a')
  return app
}

test('each control edits its own field, and the scene is out of reach meanwhile', async () => {
  const app = await openTrack()
  expect(screen.queryByRole('button', { name: 'Play all' })).toBeNull()
  expect(screen.queryByRole('switch', { name: 'Hide picture' })).toBeNull()

  const sliders = ['Volume', 'Speed', 'Left or right (x)', 'Behind or in front (y)', 'Distance']
  const { y } = app.tracks[0]
  for (const name of sliders) await adjust(name, 'decrement')
  await press('Repeat', 'switch')
  await press('Swap L/R', 'switch')
  await press('Spatial', 'radio')
  expect(app.tracks[0].toObject())
    .toMatchObject({ volume: 0.95, speed: 0.95, x: -0.05, distance: 0.9, repeat: true, swapLR: true, mode: 'spatial' })
  expect(app.tracks[0].y).toBeCloseTo(y - 0.05)
})

test('a mono video can hide its picture but not swap its sides', async () => {
  const app = await openTrack({ kind: 'video', channels: 1 })
  expect(screen.getByRole('switch', { name: 'Swap L/R' })).toBeDisabled()
  await press('Hide picture', 'switch')
  expect(app.tracks[0].hidePicture).toBe(true)
})

test('a name is saved as it is typed, and one backspaced to nothing is as it was', async () => {
  const app = await openTrack()
  const field = screen.getByLabelText('Name')
  fireEvent.changeText(field, 'Night ')
  await act(() => app.wait())
  expect([(await app.stored()).tracks[0].name, field.props.value]).toEqual(['Night', 'Night '])

  fireEvent(field, 'blur')
  for (const text of ['Nig', 'N', '']) fireEvent.changeText(field, text)
  expect(app.tracks[0].name).toBe('Night')
  expect(screen.getByText('A track needs a name.')).toBeTruthy()
  fireEvent(field, 'blur')
  expect([app.tracks[0].name, field.props.value]).toEqual(['Night', 'Night'])
})

test('Duplicate adds a copy, and Delete asks first; both return to the scene', async () => {
  const app = await openTrack()
  await press('Duplicate')
  const [, copyId] = app.trackIds

  await press('Open a')
  await press('Delete track')
  await press('Cancel')
  expect(app.trackIds).toHaveLength(2)

  await press('Delete track')
  await press('Delete')
  expect(app.trackIds).toEqual([copyId])
  expect(screen.getByRole('button', { name: 'Play all' })).toBeTruthy()
})
