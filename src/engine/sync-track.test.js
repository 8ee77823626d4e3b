/* eslint-env jest */
import { syncTrack } from './sync-track'
import { SOUND_DEFAULTS } from './track-fields'
import { TrackSettings } from './track-settings'

const file = { id: 'item', path: 'media/a', durationMs: 1000 }
const track = { ...SOUND_DEFAULTS, id: 'a', files: [file], y: 1 }

function settingsAfter (changes) {
  const engine = new TrackSettings()
  syncTrack(engine, track)
  syncTrack(engine, { ...track, ...changes }, track)
  return engine.settings.get('a')
}

test('the centre of the pad is in front, also when reached from behind', () => {
  expect(settingsAfter({ y: -0 }).azimuthRad).toBe(0)
})

test("a queue is loaded again if an item's length changes, and not if it is merely copied", () => {
  expect(settingsAfter({ files: [{ ...file, durationMs: 900 }] }).files[0].durationMs).toBe(900)
  expect(settingsAfter({ files: [{ ...file }] }).files).toBe(track.files)
})
