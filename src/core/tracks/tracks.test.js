/* eslint-env jest */
import fc from 'fast-check'
import { getActiveMix } from '@core/bridge'
import { getCurrentItem, getPositionMs } from '@core/positions'
import { getIsTrackMono, getQueueItems, queueActions } from '@core/queue'
import { getActiveScene, getActiveSceneId, getScenes, sceneActions } from '@core/scenes'
import { transportActions } from '@core/transport'
import { cleanFields } from '@core/utils'
import { launchWithTracks, ownFile, storedMedia, usePretendPhone } from '@test/support/app-store'
import { getActiveTrackIds, getMixTrack, getSceneSummaries, mixTrackActions, TRACK_RANGES, TRACK_RULES } from '.'

const { duplicate, edit, remove } = mixTrackActions

usePretendPhone()

let app, a, b

beforeEach(async () => {
  app = await launchWithTracks({ channels: 1, durationMs: 10000 }, {})
  ;[a, b] = app.trackIds
})

describe('a track', () => {
  test('is edited within its ranges and steps, and the engine follows', async () => {
    await app.do(edit(a, { volume: 2.5, speed: 0.337, x: 7, y: -0, distance: 4, mode: 'spatial', repeat: true, name: '  Voice ' }))
    expect(app.tracks[0].toObject()).toMatchObject({ volume: 2, speed: 0.35, x: 1, y: 0, distance: 4, name: 'Voice' })
    expect(app.engine.settings.get(a)).toMatchObject({
      gain: 0.5, speed: 0.35, pan: 1, azimuthRad: Math.PI / 2, mode: 'spatial', repeat: true
    })
  })

  test('ignores what makes no sense', async () => {
    const [before] = app.tracks
    await app.do(
      edit(a, { volume: NaN, speed: '2', name: ' ', mode: 'loud', eq: null, id: 'x', queue: [], toString: 1 }),
      edit('gone', { x: 1 })
    )
    expect(app.tracks[0]).toBe(before)
  })

  test('has numbers that stay in range, and that cleaning again leaves alone', () => {
    fc.assert(fc.property(fc.constantFrom(...Object.keys(TRACK_RANGES)), fc.double({ noNaN: true }), (field, value) => {
      const cleaned = cleanFields(TRACK_RULES, { [field]: value })
      expect(cleaned[field]).toBeGreaterThanOrEqual(TRACK_RANGES[field].min)
      expect(cleaned[field]).toBeLessThanOrEqual(TRACK_RANGES[field].max)
      expect(cleanFields(TRACK_RULES, cleaned)).toEqual(cleaned)
    }), { seed: 1, numRuns: 500 })
  })

  test('keeps its bands while they are bypassed', async () => {
    await app.do(edit(a, { eq: [6, 0, 99, 0, -3], eqBypassed: true }))
    expect(app.engine.settings.get(a).eq).toEqual([0, 0, 0, 0, 0])
    await app.do(edit(a, { eqBypassed: false }))
    expect(app.engine.settings.get(a).eq).toEqual([6, 0, 12, 0, -3])
  })

  test("is duplicated with its settings and position, and its file goes with the file's last user", async () => {
    await app.do(
      edit(a, { eq: [1, 2, 3, 4, 5], eqBypassed: true, speed: 0.5 }),
      transportActions.seek(a, 4000),
      duplicate(a)
    )
    const copy = app.tracks[2]
    expect(copy.toObject()).toMatchObject({ name: 'a copy', eq: [1, 2, 3, 4, 5], eqBypassed: true, speed: 0.5 })
    expect(app.engine.positionMs(copy.id)).toBe(4000)
    await app.do(remove(a))
    await app.wait()
    expect(storedMedia()).toHaveLength(2)
    await app.do(remove(copy.id))
    await app.wait()
    expect(storedMedia()).toEqual([app.get(getQueueItems, b)[0].path])
  })

  test('has copies that each have a name and a place of their own, and sound the same', async () => {
    await app.do(edit(a, { x: 0.4 }), duplicate(a), duplicate(a))
    await app.do(duplicate(app.trackIds[2]))
    const family = app.tracks.filter(({ id }) => id !== b)
    expect(family.map(({ name }) => name)).toEqual(['a', 'a copy', 'a copy 2', 'a copy 3'])
    expect(new Set(family.map(({ y }) => y)).size).toBe(4)
    for (const { id } of family) {
      expect(app.engine.settings.get(id)).toMatchObject({ mode: 'stereo', pan: 0.4, gain: 1 })
    }
  })

  test('being dragged reaches the engine for that track alone, and changes nothing that another row selects', async () => {
    const selectAll = () =>
      [getActiveTrackIds, getMixTrack, getQueueItems, getCurrentItem].map(selector => app.get(selector, b))
    const before = [...selectAll(), app.get(getActiveMix).tracks[1]]
    const change = jest.spyOn(app.engine, 'change')
    await app.do(edit(a, { x: 0.5 }))
    ;[...selectAll(), app.get(getActiveMix).tracks[1]].forEach((value, index) => expect(value).toBe(before[index]))
    expect(change.mock.calls.map(([id, changes]) => [id, Object.keys(changes)[0]])).toEqual([
      [a, 'pan'],
      [a, 'azimuthRad']
    ])
  })
})

describe('a queue', () => {
  const items = () => app.get(getQueueItems, a)
  const place = () => [app.get(getCurrentItem, a).name, app.get(getPositionMs, a), app.engine.playingIds()]

  beforeEach(async () => {
    await app.pick(
      [ownFile('second.mp3', { durationMs: 20000 }), ownFile('third.mp3', { durationMs: 5000, channels: 1 })],
      a
    )
    await app.do(transportActions.seek(a, 13000), transportActions.playOne(a))
  })

  test('keeps the current item and offset when it is edited while playing', async () => {
    await app.do(queueActions.moveItem(a, 2, 0))
    expect(items().map(({ name }) => name)).toEqual(['third.mp3', 'a.mp3', 'second.mp3'])
    expect(place()).toEqual(['second.mp3', 18000, [a]])
    await app.do(queueActions.removeItem(a, items()[1].id))
    expect(place()).toEqual(['second.mp3', 8000, [a]])
  })

  test('goes on to the next item when the current one is removed, whose file is deleted', async () => {
    const { id, path } = items()[1]
    await app.do(queueActions.removeItem(a, id))
    await app.wait()
    expect(place()).toEqual(['third.mp3', 10000, [a]])
    expect(storedMedia()).not.toContain(path)
  })

  test('keeps its last item', async () => {
    await app.do(...items().map(({ id }) => queueActions.removeItem(a, id)), queueActions.moveItem(a, 5, 0))
    expect(items().map(({ name }) => name)).toEqual(['third.mp3'])
  })

  test('is mono only when every item is', async () => {
    expect(app.get(getIsTrackMono, a)).toBe(false)
    await app.do(queueActions.removeItem(a, items()[1].id))
    expect(app.get(getIsTrackMono, a)).toBe(true)
  })
})

describe('a scene', () => {
  const summaries = () =>
    app.get(getSceneSummaries).map(({ name, trackCount, isActive }) => [name, trackCount, isActive])

  test('has a name of 1 to 40 characters', async () => {
    const id = app.get(getActiveSceneId)
    await app.do(
      sceneActions.rename(id, '🌧'.repeat(50)),
      sceneActions.rename(id, ' \u200b '),
      sceneActions.duplicate(id)
    )
    expect(app.get(getScenes).map(({ name }) => name)).toEqual(['🌧'.repeat(40), `${'🌧'.repeat(35)} copy`])
  })

  test('never takes the name of another', async () => {
    const id = app.get(getActiveSceneId)
    await app.do(
      sceneActions.duplicate(id),
      sceneActions.duplicate(id),
      sceneActions.create('test'),
      sceneActions.rename(id, 'Test copy')
    )
    expect(app.get(getScenes).map(({ name }) => name)).toEqual(['Test copy 3', 'Test copy', 'Test copy 2', 'test 2'])
  })

  test('is duplicated with tracks of its own, which outlive the original', async () => {
    const id = app.get(getActiveSceneId)
    await app.do(
      sceneActions.setMasterVolume(id, 0.4),
      transportActions.seek(b, 700),
      sceneActions.duplicate(id),
      edit(a, { volume: 0 })
    )
    expect(summaries()).toEqual([['Test', 2, true], ['Test copy', 2, false]])
    await app.do(transportActions.playAll(), sceneActions.remove(id))
    await app.wait()
    expect(summaries()).toEqual([['Test copy', 2, true]])
    expect([app.tracks[0].volume, app.engine.positionMs(app.trackIds[1]), app.engine.masterGain]).toEqual([1, 700, 0.4])
    expect([app.engine.playingIds(), storedMedia().length]).toEqual([[], 2])
  })

  test('plays on when another is deleted', async () => {
    await app.do(transportActions.playAll(), sceneActions.duplicate(app.get(getActiveSceneId)))
    await app.do(sceneActions.remove(app.get(getScenes)[1].id))
    expect(app.engine.playingIds()).toEqual([a, b])
  })

  test('is dated by edits, and not by listening', async () => {
    const { updatedAt } = app.get(getActiveScene)
    await app.do(transportActions.playAll())
    await app.play(5000)
    await app.do(transportActions.pauseOne(a), transportActions.seek(b, 0))
    expect(app.get(getActiveScene).updatedAt).toBe(updatedAt)
    for (const action of [edit(a, { x: 1 }), duplicate(a), remove(a)]) {
      await app.wait(60000)
      await app.do(action)
      expect(app.get(getActiveScene).updatedAt).toBe(new Date().toISOString())
    }
  })
})
