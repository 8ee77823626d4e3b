/* eslint-env jest */
import { picker } from '@react-native-documents/picker'
import { device } from 'react-native-fs'
import { importActions } from '@core/importing'
import { getNotices } from '@core/notices'
import { getActiveSceneId, getScenes, sceneActions } from '@core/scenes'
import { mixTrackActions, newQueueItem, newTrack } from '@core/tracks'
import { launchWithTracks, ownFile, usePretendPhone } from '@test/support/app-store'
import { backUp, restore } from '@test/support/backups'

usePretendPhone()

let app, sceneId, file
const details = () => app.get(getNotices).map(({ detail }) => detail).toArray()
const unreadFiles = length =>
  Array.from({ length }, (_, index) => ({ uri: `content://${index}`, name: `${index}.mp3`, size: 9 }))

function insertTracks (length, itemCount = 1) {
  const queue = () => Array.from({ length: itemCount }, () => newQueueItem(file))
  const track = () => newTrack({ sceneId, file, neighbours: [], fields: {} }).set('queue', queue())
  return app.do(mixTrackActions.insert(Array.from({ length }, track)))
}

beforeEach(async () => {
  app = await launchWithTracks({})
  sceneId = app.get(getActiveSceneId)
  file = app.document.mediaFiles[0]
})

test.each([
  [2001, () => importActions.pickFilesToJoin(), '2,000 files at a time'],
  [2000, () => importActions.pickFiles(app.trackIds[0]), '2,000 files in one track'],
  [1000, () => importActions.pickFiles(), '1,000 tracks in a scene']
])('a pick of %d past a limit is refused before any copying, by that limit', async (count, pick, limit) => {
  device.changes.length = 0
  picker.choose(unreadFiles(count))
  await app.do(pick())
  expect([details(), device.changes, picker.lentUris.size]).toEqual([[`The limit is ${limit}.`], [], 0])
})

test('a scene takes its 1,000th track, and no copy after that', async () => {
  await insertTracks(998)
  await app.pick([ownFile('last.mp3')])
  await app.do(mixTrackActions.duplicate(app.trackIds[0]))
  expect([app.tracks.length, details()]).toEqual([1000, ['The limit is 1,000 tracks in a scene.']])
})

test('there is no 501st scene, new or copied', async () => {
  await app.do(
    ...Array.from({ length: 500 }, (_, index) => sceneActions.create(`${index}`)),
    sceneActions.duplicate(sceneId)
  )
  expect([app.get(getScenes).length, details()]).toEqual([500, ['The limit is 500 scenes.']])
})

test('a library already past a limit takes no more, and is still backed up and restored whole', async () => {
  await insertTracks(4, 2500)
  await app.do(sceneActions.duplicate(sceneId))
  expect([app.get(getScenes).length, details()]).toEqual([1, ['The limit is 10,000 sounds in all scenes together.']])
  await restore(app, await backUp(app))
  expect([app.notices.at(-1), app.document.queueItems.length]).toEqual(['Backup restored', 10001])
})
