/* eslint-env jest */
import { screen } from '@testing-library/react-native'

import { getQueueItems } from '@core/queue'
import { launchWithTracks, ownFile, usePretendPhone } from '@test/support/app-store'
import { adjust, press, showApp } from '@test/support/show-app'

usePretendPhone()

let app, trackId

beforeEach(async () => {
  // The list library gives Reanimated dependencies, for the web's sake, and is warned about each.
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  app = await launchWithTracks({})
  ;[trackId] = app.trackIds
  await app.pick(['b', 'c', 'd'].map(name => ownFile(`${name}.mp3`)), trackId)
  await showApp(app, `/track/${trackId}/queue`)
})

test('a tap on a part goes to its start, and the part is marked though nothing plays', async () => {
  await press('Go to c.mp3')
  expect([app.engine.positionMs(trackId), app.engine.playingIds()]).toEqual([60000, []])
  expect(screen.getByText(/Paused/)).toHaveTextContent('Paused · 0:30 · Part 3')
})

test('a screen reader moves an item by a step or to either end', async () => {
  for (const [action, order] of [
    ['increment', 'abcd'], ['decrement', 'bacd'], ['Move to the bottom', 'bcda'], ['decrement', 'bcda'], ['increment', 'bcad'], ['Move to the top', 'abcd']
  ]) {
    await adjust('Place of a.mp3', action)
    expect(app.get(getQueueItems, trackId).map(({ name }) => name[0]).join('')).toBe(order)
  }
})

test('removing an item asks first, and the last one asks whether to delete the track', async () => {
  for (const [index, name] of [...'bcd'].entries()) {
    await press(`Remove ${name}.mp3`)
    expect(app.get(getQueueItems, trackId)).toHaveLength(4 - index)
    await press('Remove')
  }
  await press('Remove a.mp3')
  screen.getByText('Delete “a”?')
  await press('Cancel')
  expect(app.get(getQueueItems, trackId)).toHaveLength(1)

  await press('Remove a.mp3')
  await press('Delete')
  screen.getByText('No sounds yet — add audio or video files')
})
