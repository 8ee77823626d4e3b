/* eslint-env jest */
import { picker } from '@react-native-documents/picker'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { backupActions, getBackupJob } from '@core/backup'
import { exportActions } from '@core/export'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { launchApp, launchWithTracks, ownFile, usePretendPhone } from '@test/support/app-store'
import { backUp, cachedFiles, chooseBackup } from '@test/support/backups'
import { press, showApp } from '@test/support/show-app'
import { slowDownDisk } from '@test/support/slow-disk'

usePretendPhone()

const progressLabels = () => screen.queryAllByRole('progressbar').map(({ props }) => props['aria-label'])

test('the scene screen shows every running job, and each Cancel stops its own', async () => {
  const app = await launchWithTracks({})
  const disk = slowDownDisk()
  await app.pick([ownFile('one.mp3'), ownFile('two.mp3')])
  await app.do(exportActions.start(1), backupActions.backUp())
  await showApp(app)
  expect(progressLabels()).toEqual(['Adding files', 'Exporting the mix', 'Backing up'])
  expect(screen.getByText('Adding 1 of 2: one.mp3')).toBeOnTheScreen()

  for (const kind of ['import', 'export', 'backup']) await press(`Cancel ${kind}`)
  await act(disk.finish)
  expect([progressLabels(), app.tracks.length, cachedFiles(), app.notices]).toEqual([[], 1, [], []])
})

test('a restore asks and shows its progress away from Settings too', async () => {
  const app = await launchWithTracks({})
  await chooseBackup(app, await backUp(app))
  await showApp(app)
  const disk = slowDownDisk()
  await press('Replace')
  expect(progressLabels()).toEqual(['Restoring'])
  await press('Cancel')
  await act(disk.finish)
  expect([progressLabels(), app.get(getBackupJob).step, app.notices]).toEqual([[], 'idle', []])
})

test('the Add sheet joins twelve parts into one track, in one visit to the picker', async () => {
  const app = await launchWithTracks()
  const numbers = Array.from({ length: 12 }, (_, index) => index + 1)
  picker.choose(numbers.map(number => ownFile(`Emma - Chapter ${number}.mp3`, { durationMs: number })).reverse())
  await showApp(app, '/add')
  await press('Join files into one track')
  expect(app.tracks.map(({ name, queue }) => [name, queue.map(({ durationMs }) => durationMs)])).toEqual([
    ['Emma', numbers]
  ])
  expect(picker.requests).toHaveLength(1)
})

test('the export sheet takes only 1 to 180 minutes, names what it leaves out, and offers no silent export', async () => {
  const app = await launchApp()
  await app.do(mixTrackActions.setInMix(app.trackIds.slice(1), false))
  await showApp(app, '/export')
  expect(screen.getByText('Paused, so left out: Birds, Campfire.')).toBeOnTheScreen()
  expect(screen.getByText(/^Every track repeats/)).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: 'Longest non-repeating track' })).toBeDisabled()
  for (const minutes of ['0', '1', '181', '180', '', '1.5', '1e1']) {
    fireEvent.changeText(screen.getByLabelText('Length in minutes'), minutes)
    const signs = [
      screen.queryByRole('button', { name: 'Export', disabled: true }),
      screen.queryByText(/^Enter a whole number/)
    ]
    expect([minutes, signs.filter(Boolean).length]).toEqual([minutes, ['1', '180'].includes(minutes) ? 0 : 2])
  }

  await act(() => app.do(sceneActions.setMasterVolume(app.get(getActiveSceneId), 0)))
  expect(screen.getByText('The master volume is at 0%. Turn it up first.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull()
})
