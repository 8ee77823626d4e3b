/* eslint-env jest */
import { getQueueItems } from '@core/queue'
import { launchWithTracks, ownFile, usePretendPhone } from '@test/support/app-store'
import { adjust, press, showApp } from '@test/support/show-app'

usePretendPhone()

test('a screen reader moves an item by a step or to either end', async () => {
  // The list library gives Reanimated dependencies, for the web's sake, and is warned about each.
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const app = await launchWithTracks({})
  const [trackId] = app.trackIds
  await app.pick(['b', 'c', 'd'].map(name => ownFile(`${name}.mp3`)), trackId)
  await showApp(app)
  await press('Open a')
  await press('Open queue')

  for (const [action, order] of [
    ['increment', 'abcd'], ['decrement', 'bacd'], ['Move to the bottom', 'bcda'], ['decrement', 'bcda'], ['increment', 'bcad'], ['Move to the top', 'abcd']
  ]) {
    await adjust('Place of a.mp3', action)
    expect(app.get(getQueueItems, trackId).map(({ name }) => name[0]).join('')).toBe(order)
  }
})
