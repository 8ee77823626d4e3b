/* eslint-env jest */
import fs from 'fs'
import path from 'path'
import { AppState, Platform } from 'react-native'
import { device } from 'react-native-fs'
import { shareSheet } from 'react-native-share'
import { getHasMissingFile } from '@core/queue'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { fault, FAULTS } from '@platform/system/fault'
import { writeBytes } from '@platform/storage/files'
import { launchApp, launchWithTracks, onDisk, ownFile, usePretendPhone } from '@test/support/app-store'
import { cachedFiles } from '@test/support/backups'
import {
  exportActions, getExportJob, getExportSkipsFiles, getLongestTrackMs, getPausedTrackNames, getSilenceCause
} from '.'

usePretendPhone()
beforeEach(() => Object.assign(shareSheet, { offers: [], isDismissed: false }))

const jobOf = app => app.get(getExportJob).toObject()
const offeredMs = () => shareSheet.offers.map(({ bytes }) => JSON.parse(bytes).durationMs)

// An engine that has written part of the file, and waits. It ends as the real one does when it is cancelled.
function holdExport (app) {
  const held = {}
  jest.spyOn(app.engine, 'exportMix').mockImplementation(async (mix, durationMs, outPath) => {
    await writeBytes(outPath, new TextEncoder().encode('{}'))
    app.engine.emitter.emit('exportProgress', 0.257)
    await new Promise((resolve, reject) => Object.assign(held, { finish: resolve, fail: reject }))
  })
  jest.spyOn(app.engine, 'cancelExport').mockImplementation(() => held.fail(fault(FAULTS.CANCELLED, 'Cancelled')))
  return held
}

test("a 1-minute export of the scene is offered in the share sheet, under the scene's name", async () => {
  const app = await launchWithTracks({}, {})
  const [{ id: sceneId }] = app.document.scenes
  await app.do(
    sceneActions.edit(sceneId, { name: '雨 #1 100% a/b?', masterVolume: 0.5 }),
    mixTrackActions.edit(app.trackIds[1], { eq: [6, 6, 6, 6, 6], eqBypassed: true, volume: 2 }),
    exportActions.start(1)
  )
  expect(jobOf(app)).toMatchObject({ sceneId, durationMs: 60000, progress: 1, state: 'done' })
  const [{ file, type, bytes }] = shareSheet.offers
  expect([path.basename(file), type]).toEqual(['雨 #1 100% a b.m4a', 'audio/mp4'])
  expect(JSON.parse(bytes)).toMatchObject({
    durationMs: 60000,
    scene: { masterVolume: 0.5, tracks: [{ volume: 1 }, { volume: 2, eq: [0, 0, 0, 0, 0] }] }
  })
})

describe('the longest non-repeating track', () => {
  test('is measured at its speed, over its whole queue', async () => {
    const app = await launchWithTracks({ durationMs: 90000 }, { durationMs: 40000 }, { durationMs: 500000 })
    await app.pick([ownFile('more.mp3', { durationMs: 20000 })], app.trackIds[1])
    await app.do(
      mixTrackActions.edit(app.trackIds[1], { speed: 0.5 }),
      mixTrackActions.edit(app.trackIds[2], { repeat: true }),
      exportActions.start()
    )
    expect(offeredMs()).toEqual([120000])
  })

  test('goes by the speed that the phone really plays', async () => {
    const app = await launchWithTracks({ durationMs: 3600000 })
    await app.do(mixTrackActions.edit(app.trackIds[0], { speed: 0.35 }))
    expect(app.get(getLongestTrackMs)).toBe(3600000 * 128 / 45)
  })

  test('is cut at 180 minutes', async () => {
    const app = await launchWithTracks({ durationMs: 100 * 60000 })
    await app.do(mixTrackActions.edit(app.trackIds[0], { speed: 0.5 }), exportActions.start())
    expect(offeredMs()).toEqual([180 * 60000])
  })

  test('does not exist when every track repeats', async () => {
    const app = await launchApp()
    await app.do(exportActions.start())
    expect([app.get(getLongestTrackMs), jobOf(app).state]).toEqual([null, 'idle'])
  })

  test('leaves out missing files', async () => {
    const before = await launchWithTracks({ durationMs: 90000 }, { durationMs: 40000 })
    fs.rmSync(onDisk(before.document.mediaFiles[0].localPath))
    const app = await launchApp()
    expect([app.get(getLongestTrackMs), app.get(getExportSkipsFiles)]).toEqual([40000, true])
    await app.do(exportActions.start())
    expect(offeredMs()).toEqual([40000])
  })
})

test('a custom length is a whole number from 1 to 180', async () => {
  const app = await launchWithTracks({})
  for (const minutes of [0, 181, 1.5, -1, NaN, '5', 1, 180]) await app.do(exportActions.start(minutes))
  expect(offeredMs()).toEqual([60000, 180 * 60000])
})

test.each([
  ['no-tracks', app => app.trackIds.map(mixTrackActions.remove)],
  ['master-volume', app => [sceneActions.setMasterVolume(app.get(getActiveSceneId), 0)]],
  ['track-volumes', ({ trackIds: [a, b] }) => [mixTrackActions.edit(a, { volume: 0 }), transportActions.pauseOne(b)]]
])('a mix that is silent for its %s is not exported', async (cause, silence) => {
  const app = await launchWithTracks({}, {})
  await app.do(transportActions.playAll(), ...silence(app), exportActions.start(1))
  expect([app.get(getSilenceCause), jobOf(app).state]).toEqual([cause, 'idle'])
})

test('it holds what master play would start: a finished track but no paused one, and all if all are paused', async () => {
  const app = await launchWithTracks({ durationMs: 1000 }, { durationMs: 90000 }, { durationMs: 40000 })
  const [short, long, middling] = app.trackIds
  const exportedIds = () => app.engine.exports.at(-1).scene.tracks.map(({ id }) => id)
  await app.do(transportActions.playAll(), transportActions.pauseOne(long), transportActions.toggleSolo(middling))
  await app.play(2000)
  await app.do(exportActions.start())
  expect([exportedIds(), offeredMs(), app.get(getPausedTrackNames)]).toEqual([[short, middling], [40000], ['b']])
  await app.do(mixTrackActions.setInMix(app.trackIds, false), exportActions.start())
  expect([exportedIds(), app.get(getPausedTrackNames)]).toEqual([app.trackIds, []])
})

test('an item known to be missing is left out of its queue', async () => {
  const before = await launchWithTracks({ durationMs: 90000 })
  await before.pick([ownFile('more.mp3', { durationMs: 20000 })], before.trackIds[0])
  await before.wait()
  fs.rmSync(onDisk(before.document.mediaFiles[0].localPath))
  await (await launchApp()).do(exportActions.start())
  expect(offeredMs()).toEqual([20000])
})

test('playback and edits go on during an export, and a second one does not start', async () => {
  const app = await launchWithTracks({}, {})
  const held = holdExport(app)
  await app.do(transportActions.toggleAll(), exportActions.start(1))
  await app.do(mixTrackActions.edit(app.trackIds[0], { volume: 0.3 }), exportActions.clear(), exportActions.start(2))
  expect(jobOf(app)).toMatchObject({ state: 'rendering', progress: 0.25, durationMs: 60000 })
  expect([app.engine.playingIds(), app.engine.settings.get(app.trackIds[0]).gain]).toEqual([app.trackIds, 0.3])
  await app.do(sceneActions.create('Another'))
  await app.wait()
  const stored = await app.stored()
  expect([stored.tracks[0].volume, stored.scenes.length]).toEqual([0.3, 2])
  held.finish()
  await app.do()
  expect([jobOf(app).state, shareSheet.offers.length]).toEqual(['done', 1])
})

describe('leaves no file', () => {
  const expectEnd = (app, state, notices) =>
    expect([jobOf(app).state, app.notices, cachedFiles(), shareSheet.offers]).toEqual([state, notices, [], []])

  test('when cancelled', async () => {
    const app = await launchWithTracks({})
    holdExport(app)
    await app.do(exportActions.start(1))
    expect(cachedFiles()).toHaveLength(1)
    await app.do(exportActions.cancel())
    expectEnd(app, 'cancelled', [])
  })

  test('when cancelled before the engine has begun', async () => {
    const app = await launchWithTracks({})
    await app.do(exportActions.start(1), exportActions.cancel())
    expectEnd(app, 'cancelled', [])
    expect(app.engine.exports).toEqual([])
  })

  test('when cancelled too late for the engine to notice', async () => {
    const app = await launchWithTracks({})
    const held = holdExport(app)
    await app.do(exportActions.start(1))
    held.finish()
    await app.do(exportActions.cancel())
    expectEnd(app, 'cancelled', [])
  })

  test('when it would not fit, which is said before any work', async () => {
    const app = await launchWithTracks({})
    device.setFreeBytes(200e6)
    await app.do(exportActions.start(180))
    expectEnd(app, 'failed', ['Not enough space'])
    expect(app.engine.exports).toEqual([])
  })

  test.each([[fault(FAULTS.NO_SPACE, 'Full'), 'Not enough space'], [new Error('The encoder died'), "Can't export the mix"]])('after %s', async (error, notice) => {
    const app = await launchWithTracks({})
    const held = holdExport(app)
    await app.do(exportActions.start(1))
    held.fail(error)
    await app.do()
    expectEnd(app, 'failed', [notice])
  })

  test('when one of its files vanishes, which it names and marks', async () => {
    const app = await launchWithTracks({}, {})
    app.engine.onExportProgress(() => fs.rmSync(onDisk(app.document.mediaFiles[1].localPath), { force: true }))
    await app.do(exportActions.start(1))
    expectEnd(app, 'failed', ["Can't export: b.mp3 is missing"])
    expect(app.get(getHasMissingFile, app.trackIds[1])).toBe(true)
  })
})

test('a dismissed share sheet is no failure, and can be opened again', async () => {
  const app = await launchWithTracks({})
  shareSheet.isDismissed = true
  await app.do(exportActions.start(1))
  await app.do(exportActions.share())
  expect([offeredMs(), app.notices]).toEqual([[60000, 60000], []])
})

describe('in the background', () => {
  const { currentState } = AppState
  afterEach(() => Object.assign(AppState, { currentState }))

  async function startHidden (system) {
    jest.replaceProperty(Platform, 'OS', system)
    const app = await launchWithTracks({})
    await app.setAppState(AppState.currentState = 'background')
    await app.do(exportActions.start(1))
    return app
  }

  test.each([['android', 'done', 1], ['ios', 'rendering', 0]])('on %s it is %s, and is offered on coming back', async (system, state, progress) => {
    const app = await startHidden(system)
    expect([jobOf(app), offeredMs()]).toMatchObject([{ state, progress }, []])
    await app.setAppState(AppState.currentState = 'active')
    expect(offeredMs()).toEqual([60000])
  })

  test('one that iOS holds can be cancelled', async () => {
    const app = await startHidden('ios')
    await app.do(exportActions.cancel())
    expect(jobOf(app).state).toBe('cancelled')
  })
})

test('only the latest export stays in the cache, and only until the next launch', async () => {
  const app = await launchWithTracks({})
  await app.do(exportActions.start(1))
  await app.do(sceneActions.rename(app.document.scenes[0].id, 'Renamed'), exportActions.start(1))
  expect(cachedFiles()).toEqual(['temp/export/Renamed.m4a'])
  await launchApp()
  expect(cachedFiles()).toEqual([])
})
