/* eslint-env jest */
import fc from 'fast-check'
import { settingsActions } from '@core/settings'
import { mixTrackActions } from '@core/tracks'
import { launchApp, launchWithTracks, usePretendPhone } from '@test/support/app-store'
import {
  BUILT_IN_PRESETS, FLAT_BANDS, equaliserActions, getCanRedo, getCanUndo, getComparedTrack, getCurrentPresetId,
  getHeardBands, getOwnPresets, presetNameProblem
} from '.'

const SHAPED = [3, -2, 0, 6.5, -12]
const [CLEAR_VOICE, SLEEP] = ['Clear voice', 'Sleep'].map(name => BUILT_IN_PRESETS.find(preset => preset.name === name))
const {
  choosePreset, compare, copy, dragBands, finishRun, redo, removePreset, renamePreset, reset, savePreset, setBands,
  setBypassed, stepBand, undo
} = equaliserActions

usePretendPhone()

const settingOf = ({ eq, eqBypassed }) => ({ eq, eqBypassed })
const inEngine = (app, trackId) => app.engine.settings.get(trackId).eq
const presetNames = app => app.get(getOwnPresets).map(({ name }) => name)

async function launchShaped () {
  const app = await launchWithTracks({}, {}, {})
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

test('undo after a bypass switches the last preset on again', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(
    choosePreset(trackId, CLEAR_VOICE),
    choosePreset(trackId, SLEEP),
    setBypassed(trackId, true),
    undo(trackId)
  )
  expect(inEngine(app, trackId)).toEqual(SLEEP.eq)
})

test('undo retraces any series of changes, each as a whole, and redo makes them again', async () => {
  const app = await launchWithTracks({})
  const [id] = app.trackIds
  const drag = fc.tuple(fc.nat(4), fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 1, maxLength: 4 }))
    .map(([band, valuesDb]) => [...valuesDb.map(db => dragBands(id, { [band]: db })), finishRun(id)])
  const press = fc.constantFrom(
    [reset(id)],
    [choosePreset(id, SLEEP)],
    [setBypassed(id, true)],
    [setBypassed(id, false)]
  )
  const now = () => JSON.stringify(settingOf(app.tracks[0]))

  await fc.assert(fc.asyncProperty(fc.array(fc.oneof(drag, press), { maxLength: 8 }), async changes => {
    const seen = [now()]
    for (const actions of changes) {
      await app.do(...actions)
      if (now() !== seen.at(-1)) seen.push(now())
    }
    for (const [command, settings] of [[undo, seen.toReversed()], [redo, seen], [undo, seen.toReversed()]]) {
      for (const setting of settings.slice(1)) {
        await app.do(command(id))
        expect(now()).toBe(setting)
      }
    }
    expect(app.get(getCanUndo, id)).toBe(false)
  }), { seed: 3, numRuns: 25 })
})

test('a run of steps on one band is one undo', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(...new Array(12).fill(stepBand(trackId, 2, 1)), stepBand(trackId, 0, -1), stepBand(trackId, 0, Infinity))
  expect(app.tracks[0].eq).toEqual([12, -2, 6, 6.5, -12])
  await app.do(undo(trackId))
  expect(app.tracks[0].eq).toEqual(SHAPED.with(2, 6))
  await app.do(undo(trackId))
  expect(app.tracks[0].eq).toEqual(SHAPED)
})

test('a drag that ends where it began keeps the bypass and the redo; any other change ends the redo', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(setBypassed(trackId, true), reset(trackId), undo(trackId))
  await app.do(dragBands(trackId, { 2: 5 }), dragBands(trackId, { 2: 0 }), finishRun(trackId))
  expect(settingOf(app.tracks[0])).toEqual({ eq: SHAPED, eqBypassed: true })
  expect(app.get(getCanRedo, trackId)).toBe(true)
  await app.do(stepBand(trackId, 2, 1))
  expect(app.get(getCanRedo, trackId)).toBe(false)
})

test('a copy sounds like its source, bypass included, and is undone and redone from there', async () => {
  const [app, trackId, ...otherIds] = await launchShaped()
  await app.do(stepBand(otherIds[0], 4, 4), setBypassed(trackId, true))
  const before = app.tracks.map(settingOf)
  const copied = new Array(3).fill({ eq: SHAPED, eqBypassed: true })

  for (const [action, settings, notice] of [
    [copy(trackId, otherIds), copied, 'Equaliser copied to 2 tracks'],
    [undo(trackId), before, 'Copy to 2 tracks undone'],
    [redo(trackId), copied, 'Copy to 2 tracks redone']
  ]) {
    await app.do(action)
    expect(app.tracks.map(settingOf)).toEqual(settings)
    expect(app.notices).toContain(notice)
  }
})

test('a copy is heard on the other track, and can be undone there', async () => {
  const [app, trackId, otherId] = await launchShaped()
  await app.do(setBands(otherId, { 4: 2 }), copy(trackId, [otherId]))
  expect(inEngine(app, otherId)).toEqual(SHAPED)
  expect(app.notices).toEqual(['Equaliser copied to b'])
  await app.do(undo(otherId))
  expect(inEngine(app, otherId)).toEqual([0, 0, 0, 0, 2])
})

test('undoing a copy spares a track that has been changed since', async () => {
  const [app, trackId, ...otherIds] = await launchShaped()
  await app.do(copy(trackId, otherIds), stepBand(otherIds[0], 2, 2), undo(trackId))
  expect(app.tracks.map(({ eq }) => eq)).toEqual([SHAPED, SHAPED.with(2, 1), FLAT_BANDS])
  expect(app.notices).toContain('Copy to c undone')
})

test('a deleted track takes no commands, and is no longer compared with', async () => {
  const [app, trackId, otherId] = await launchShaped()
  await app.do(compare(otherId, trackId), mixTrackActions.remove(trackId))
  await app.do(setBands(trackId, SHAPED), undo(trackId), copy(trackId, [otherId]), savePreset(trackId, 'Gone'))
  expect(app.tracks.map(({ eq }) => eq)).toEqual([FLAT_BANDS, FLAT_BANDS])
  expect(presetNames(app)).toEqual([])
  expect(app.get(getComparedTrack, otherId)).toBeNull()
})

test('of presets with equal values, the one last chosen or saved is current', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(choosePreset(trackId, SLEEP), savePreset(trackId, 'One'), savePreset(trackId, 'Two'))
  const [one, two] = app.get(getOwnPresets)
  expect(app.get(getCurrentPresetId, trackId)).toBe(two.id)
  await app.do(choosePreset(trackId, SLEEP))
  expect(app.get(getCurrentPresetId, trackId)).toBe(SLEEP.id)
  await app.do(choosePreset(trackId, one), reset(trackId), undo(trackId))
  expect(app.get(getCurrentPresetId, trackId)).toBe(one.id)
})

test('a stored preset whose name draws nothing is kept, under one that does', async () => {
  const [app] = await launchShaped()
  await app.do(settingsActions.change({ eqPresets: [{ id: 'p', name: '\u200b', eq: SHAPED }] }))
  expect(app.get(getOwnPresets)).toEqual([{ id: 'p', name: 'Untitled', eq: SHAPED }])
})

test('own presets are saved, renamed and deleted, and all survives a duplicate and a relaunch', async () => {
  const [app, trackId] = await launchShaped()
  await app.do(savePreset(trackId, ' Night '), savePreset(trackId, 'Day'), savePreset(trackId, 'SLEEP'))
  expect(presetNames(app)).toEqual(['Night', 'Day'])
  expect(app.notices).toEqual(['A built-in preset has this name'])

  const [night, day] = app.get(getOwnPresets)
  await app.do(
    renamePreset(night.id, 'night'),
    removePreset(day.id),
    setBypassed(trackId, true),
    mixTrackActions.duplicate(trackId)
  )
  await app.wait(5000)

  const relaunched = await launchApp()
  expect(relaunched.get(getOwnPresets)).toEqual([{ id: night.id, name: 'night', eq: SHAPED }])
  expect(relaunched.tracks.filter(({ name }) => name.startsWith('a')).map(settingOf)).toEqual(
    new Array(2).fill({ eq: SHAPED, eqBypassed: true })
  )
})

test.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
  ['\u200b\u3164 \u2800', 'Enter a name'],
  ['cut RUMBLE ', 'A built-in preset has this name'],
  ['mine\u200b', 'Another preset has this name'],
  ['🌧'.repeat(40), undefined]
])('renaming to %p has the problem %p', (name, problem) => {
  expect(presetNameProblem(name, [{ id: 'other', name: 'Mine' }], 'renamed')).toBe(problem)
})

test('every built-in preset can be reached with the sliders', () => {
  for (const db of BUILT_IN_PRESETS.flatMap(({ eq }) => eq)) {
    expect(Math.abs(db) <= 12 && Number.isInteger(2 * db)).toBe(true)
  }
})
