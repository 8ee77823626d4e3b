/* eslint-env jest */
import { picker } from '@react-native-documents/picker'
import { shareSheet } from 'react-native-share'
import { backupActions, getBackupJob } from '@core/backup'
import { exportActions, getExportJob } from '@core/export'
import { getImportProgress, importActions } from '@core/importing'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { settingsActions } from '@core/settings'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { launchWithTracks, ownFile, storedMedia, usePretendPhone } from '@test/support/app-store'
import { backUp, cachedFiles, chooseBackup, libraryOf, restore } from '@test/support/backups'
import { runRandomJobs } from '@test/support/random-jobs'
import { slowDownDisk } from '@test/support/slow-disk'
import { cancelJob, getRunningJobs } from '.'

usePretendPhone()

const parts = count => Array.from({ length: count }, (_, index) => ownFile(`${index + 1}.mp3`))

describe('on a slow disk', () => {
  let app, zip, library, disk
  const names = () => app.tracks.map(({ name }) => name)
  const runningKinds = () => app.get(getRunningJobs).map(({ kind }) => kind)
  const untilFile = number => disk.stepUntil(() => app.get(getImportProgress).fileNumber === number)

  beforeEach(async () => {
    app = await launchWithTracks({ durationMs: 1000 }, { durationMs: 2000 })
    zip = await backUp(app)
    library = libraryOf(app)
    shareSheet.offers.length = 0
    disk = slowDownDisk()
  })

  // Lets every later call overtake the oldest, which is the first job's.
  async function finishAllButFirstJob () {
    while (disk.waitingCount > 1) await disk.step(1)
  }

  test('a backup keeps the media of a track deleted meanwhile, until it ends', async () => {
    await app.do(backupActions.backUp())
    await app.do(mixTrackActions.remove(app.trackIds[0]))
    await finishAllButFirstJob()
    await disk.finish()
    expect([app.notices, storedMedia().length]).toEqual([[], 1])
    await restore(app, shareSheet.offers[0].bytes)
    expect(libraryOf(app)).toEqual(library)
  })

  test('an export keeps its own media until it ends, and no other', async () => {
    await app.do(mixTrackActions.setInMix([app.trackIds[1]], false))
    await disk.step()
    await app.do(exportActions.start(1))
    await app.do(sceneActions.remove(app.get(getActiveSceneId)))
    await app.wait()
    await finishAllButFirstJob()
    expect(storedMedia()).toHaveLength(1)
    await disk.finish()
    expect([app.get(getExportJob).state, app.notices, storedMedia()]).toEqual(['done', [], []])
  })

  test('an export outlasts a restore', async () => {
    await app.do(exportActions.start(1))
    await chooseBackup(app, zip)
    await finishAllButFirstJob()
    await app.do(backupActions.confirm())
    await finishAllButFirstJob()
    expect([app.notices, runningKinds()]).toEqual([['Backup restored'], ['export']])
    await disk.finish()
    expect([app.get(getExportJob).state, storedMedia().length]).toEqual(['done', 2])
  })

  test('a restore pauses the mix and refuses every change, until it ends', async () => {
    await app.do(transportActions.playAll())
    await chooseBackup(app, zip)
    await disk.stepUntil(() => app.get(getBackupJob).step === 'asking')
    await app.do(backupActions.confirm())
    const edit = mixTrackActions.edit(app.trackIds[0], { volume: 0.5 })
    await app.do(
      edit,
      sceneActions.create('New'),
      settingsActions.change({ theme: 't2' }),
      importActions.addSample('rain')
    )
    await app.do(mixTrackActions.duplicate(app.trackIds[0]), exportActions.start(1))
    expect([libraryOf(app), runningKinds(), app.engine.playingIds()]).toEqual([library, ['restore'], []])
    expect(app.notices).toEqual(['Nothing can be changed during a restore'])
    await disk.finish()
    await app.do(edit)
    expect(app.tracks[0].volume).toBe(0.5)
  })

  test('a restore does not start during an import, all of whose files arrive', async () => {
    await app.pick(parts(3))
    await restore(app, zip)
    await disk.finish()
    expect([app.notices, names()]).toEqual([["Can't restore while adding files"], ['a', 'b', '1', '2', '3']])
  })

  test('a restore can be cancelled while the backup is checked', async () => {
    await chooseBackup(app, zip)
    await app.do(cancelJob('restore'))
    await disk.finish()
    expect([app.get(getBackupJob).step, app.notices, cachedFiles()]).toEqual(['idle', [], []])
  })

  test('an import stops when its scene is deleted, and nothing lands in another', async () => {
    await app.do(sceneActions.create('Doomed'))
    await app.pick(parts(60))
    await untilFile(6)
    const probe = jest.spyOn(app.engine, 'probe')
    await app.do(sceneActions.remove(app.get(getActiveSceneId)))
    await disk.finish()
    await app.wait()
    expect([libraryOf(app), storedMedia().length, probe.mock.calls, app.notices]).toEqual([library, 2, [], []])
  })

  test('Cancel keeps the files already copied, and drops the rest and the picks behind them', async () => {
    await app.pick(parts(9))
    await app.pick([ownFile('later.mp3')])
    await untilFile(3)
    await app.do(cancelJob('import'))
    await disk.finish()
    expect([names(), storedMedia().length, picker.lentUris.size, app.notices]).toEqual([['a', 'b', '1', '2'], 4, 0, []])
    await app.pick([ownFile('next.mp3')])
    expect(names().at(-1)).toBe('next')
  })
})

test('a random run of overlapping jobs, edits and disk faults loses nothing', async () => {
  expect(Object.entries(await runRandomJobs(1, 250)).filter(([, count]) => count < 2)).toEqual([])
})
