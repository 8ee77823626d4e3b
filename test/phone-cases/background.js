/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { picker } from '@react-native-documents/picker'
import path from 'path'
import { rig } from 'react-native-audio-api'
import RNFS from 'react-native-fs'
import { backupActions } from '@core/backup'
import { exportActions, getExportJob } from '@core/export'
import { importActions } from '@core/importing'
import { getIsAnyJobRunning } from '@core/jobs'
import { getCurrentNotice } from '@core/notices'
import { sceneActions } from '@core/scenes'
import { getSleepTimer, sleepTimerActions } from '@core/sleep-timer'
import { getHeadTracking } from '@core/system'
import { transportActions } from '@core/transport'
import { expectAbout, expectPlaying } from './expectations'

const ALL = ['A', 'B', 'C']
const BACKUP = path.resolve(__dirname, '../fixtures/backup-format-1-phone.zip')
const SOUND = path.resolve(__dirname, '../../assets/samples/rain.m4a')

export function describeBackground (os, launch) {
  describe('in the background', () => {
    test('with every timer stopped, the mix plays on, is saved, fades and pauses on time', async () => {
      const app = await launch()
      app.store.dispatch(transportActions.playAll())
      app.store.dispatch(sleepTimerActions.start(1, 10))
      app.system.setInBackground(true)
      app.areTimersStopped = true

      await app.run(49.5)
      expectPlaying(app, ALL)
      expect(app.select(getSleepTimer).state).toBe('running')
      expect((await app.savedPositionsMs()).A).toBeGreaterThan(44000)
      await app.run(1)
      expect(app.select(getSleepTimer).state).toBe('fading')
      await app.run(9)
      expect(app.soundingIds()).toEqual(ALL)

      await app.run(1.5)
      expectPlaying(app, [])
      expect(app.select(getSleepTimer).state).toBe('idle')
      expectAbout((await app.savedPositionsMs()).A, 60000)
      expect(app.system.device.isKeptAlive).toBe(false)
    })

    test('once all is paused there are no events, saves, redraws, system calls or wake lock', async () => {
      const app = await launch({ settings: { headTracking: true } })
      await app.after(transportActions.playAll())
      app.system.setInBackground(true)
      expect(app.system.device).toMatchObject({ isKeptAlive: os === 'android', isSendingYaw: os === 'ios' })
      await app.after(transportActions.pauseAll())

      const onAction = jest.fn()
      const systemCallCount = rig.systemCalls.length
      const save = jest.spyOn(AsyncStorage, 'setItem').mockClear()
      app.store.subscribe(onAction)
      await app.run(30)

      expect(onAction).not.toHaveBeenCalled()
      expect(save).not.toHaveBeenCalled()
      expect(rig.systemCalls).toHaveLength(systemCallCount)
      expect(jest.getTimerCount()).toBe(0)
      expect(app.system.device).toMatchObject({ isKeptAlive: false, isSendingYaw: false })
      if (os === 'android') expect(app.system.silencesOtherApps).toBe(false)
    })

    test('an export keeps the app alive for as long as it runs', async () => {
      const app = await launch()
      let finish
      jest.spyOn(app.driver.engine, 'exportMix').mockImplementation(() => new Promise(resolve => { finish = resolve }))
      await app.after(exportActions.start(1))
      expect(app.system.device.isKeptAlive).toBe(true)
      expect(app.system.lockScreen.subtitle).toBe('Exporting the mix')

      await app.after(() => finish())
      expect(app.select(getExportJob).state).not.toBe('rendering')
      expect(app.system.device.isKeptAlive).toBe(false)
      expect(app.system.lockScreen).toBeNull()
    })

    test.each([
      ['Adding files', [importActions.pickFiles()], SOUND],
      ['Backing up', [backupActions.backUp()], null],
      ['Restoring', [backupActions.restore(), backupActions.confirm()], BACKUP]
    ])('so does "%s", even with no scene', async (subtitle, actions, picked) => {
      const app = await launch()
      if (picked) picker.choose([picked])
      for (const action of [sceneActions.remove('scene'), ...actions.slice(0, -1)]) await app.after(action)

      const { mkdir } = RNFS
      let freeDisk
      const diskIsFree = new Promise(resolve => { freeDisk = resolve })
      jest.spyOn(RNFS, 'mkdir').mockImplementation((...args) => diskIsFree.then(() => mkdir(...args)))
      await app.after(actions.at(-1))
      expect([app.system.device.isKeptAlive, app.system.lockScreen?.subtitle]).toEqual([true, subtitle])

      freeDisk()
      await app.until(state => !getIsAnyJobRunning(state))
      await app.run(1)
      expect([app.system.device.isKeptAlive, app.system.lockScreen]).toEqual([false, null])
    })
  })

  test('without the native module the app plays, and says what is missing', async () => {
    const app = await launch({ hasNativeModule: false, settings: { headTracking: true } })
    const other = os === 'ios' ? 'head tracking' : 'pausing when headphones disconnect'
    expect(app.select(getCurrentNotice).message).toBe(`Not available in this build of the app: export and ${other}.`)
    expect(app.select(getHeadTracking).isAvailable).toBe(false)

    await app.after(transportActions.playAll())
    expectPlaying(app, ALL)
  })
}
