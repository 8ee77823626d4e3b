/* eslint-env jest */
import fc from 'fast-check'
import { mixTrackActions } from '@core/tracks'
import { launchApp, launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { BUILT_IN_PRESETS, FLAT_BANDS, equaliserActions, getEarlierSetting, getHeardBands, getOwnPresets, presetNameProblem } from '.'

const SHAPED = [3, -2, 0, 6.5, -12]
const { copy, removePreset, renamePreset, reset, savePreset, setBands, setBypassed, undo } = equaliserActions

usePretendPhone()

const settingOf = ({ eq, eqBypassed }) => ({ eq, eqBypassed })
const inEngine = (app, trackId) => app.engine.settings.get(trackId).eq
const presetNames = app => app.get(getOwnPresets).map(({ name }) => name)

async function launchShaped () {
  const app = await launchWithTracks({}, {})
  await app.do(setBands(app.trackIds[0], SHAPED))
  return [app, ...app.trackIds]
}

test('a change of some bands keeps the rest, and only safe numbers reach the engine', async () => {
  const [app, trackId, otherId] = await launchShaped()
  await app.do(setBands(trackId, { 0: 40, 1: NaN, 2: -1.5 }))
  expect(inEngine(app, trackId)).toEqual([12, 0, -1.5, 6.5, -12])
  expect(inEngine(app, otherId)).toEqual(FLAT_BANDS)
})

test('a bypass keeps the values, and the next change ends it', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(setBypassed(trackId, true))
  expect(inEngine(app, trackId)).toEqual(FLAT_BANDS)
  expect(app.tracks[0].eq).toEqual(SHAPED)
  expect(app.get(getHeardBands, trackId)).toBeNull()

  await app.do(setBands(trackId, { 2: 1 }))
  expect(inEngine(app, trackId)).toEqual(SHAPED.with(2, 1))
})

test('undo brings back what a reset took, bypass included', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(setBypassed(trackId, true), reset(trackId), reset(trackId))
  expect(app.get(getHeardBands, trackId)).toBeNull()
  await app.do(undo(trackId))
  expect(settingOf(app.tracks[0])).toEqual({ eq: SHAPED, eqBypassed: true })
})

test('undo retraces any run of drags, a whole drag at a time', async () => {
  const app = await launchWithTracks({})
  const [trackId] = app.trackIds
  const drag = fc.tuple(fc.nat(4), fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 1, maxLength: 5 }))

  await fc.assert(fc.asyncProperty(fc.array(drag, { maxLength: 8 }), async drags => {
    const earlier = []
    for (const [band, valuesDb] of drags) {
      if (valuesDb[0] === app.tracks[0].eq[band]) continue
      earlier.push(app.tracks[0].eq)
      await app.do(...valuesDb.map((db, move) => setBands(trackId, { [band]: db }, { continuesDrag: move > 0 })))
    }
    for (const eq of earlier.reverse()) {
      await app.do(undo(trackId))
      expect(inEngine(app, trackId)).toEqual(eq)
    }
    expect(app.get(getEarlierSetting, trackId)).toBeUndefined()
  }), { seed: 3, numRuns: 30 })
})

test('a copy is heard on the other track, and can be undone there', async () => {
  const [app, trackId, otherId] = await launchShaped()
  await app.do(setBands(otherId, { 4: 2 }), copy(trackId, otherId))
  expect(inEngine(app, otherId)).toEqual(SHAPED)
  expect(app.notices).toEqual(['Equaliser copied to b'])
  await app.do(undo(otherId))
  expect(inEngine(app, otherId)).toEqual([0, 0, 0, 0, 2])
})

test('commands for a deleted track do nothing', async () => {
  const [app, trackId, otherId] = await launchShaped()
  await app.do(mixTrackActions.remove(trackId), setBands(trackId, SHAPED), undo(trackId), copy(trackId, otherId), savePreset(trackId, 'Gone'))
  expect(app.tracks.map(settingOf)).toEqual([{ eq: FLAT_BANDS, eqBypassed: false }])
  expect(presetNames(app)).toEqual([])
})

test('own presets are saved, renamed and deleted, and all survives a duplicate and a relaunch', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(savePreset(trackId, ' Night '), savePreset(trackId, 'Day'), savePreset(trackId, 'NIGHT'))
  expect(presetNames(app)).toEqual(['Night', 'Day'])
  expect(app.notices).toEqual(['Another preset has this name'])

  const [night, day] = app.get(getOwnPresets)
  await app.do(renamePreset(night.id, 'night'), removePreset(day.id), setBypassed(trackId, true), mixTrackActions.duplicate(trackId))
  await app.wait(5000)

  const relaunched = await launchApp()
  expect(relaunched.get(getOwnPresets)).toEqual([{ id: night.id, name: 'night', eq: SHAPED }])
  expect(relaunched.tracks.filter(({ name }) => name.startsWith('a')).map(settingOf)).toEqual(new Array(2).fill({ eq: SHAPED, eqBypassed: true }))
})

test.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
  ['cut RUMBLE ', 'Another preset has this name'],
  ['🌧'.repeat(40), undefined]
])('the name %p has the problem %p', (name, problem) => {
  expect(presetNameProblem(name, [])).toBe(problem)
})

test('every built-in preset can be reached with the sliders', () => {
  for (const db of BUILT_IN_PRESETS.flatMap(({ eq }) => eq)) expect(Math.abs(db) <= 12 && Number.isInteger(2 * db)).toBe(true)
})
