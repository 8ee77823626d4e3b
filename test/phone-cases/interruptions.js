/* eslint-env jest */
import { getCurrentNotice } from '@core/notices'
import { settingsActions } from '@core/settings'
import { getSleepTimer, sleepTimerActions } from '@core/sleep-timer'
import { transportActions } from '@core/transport'
import { expectAbout, expectPlaying } from './expectations'

const ALL = ['A', 'B', 'C']

export function describeInterruptions (os, launch) {
  async function launchPlaying (options) {
    const app = await launch(options)
    await app.after(transportActions.playAll())
    return app
  }

  describe('headphones', () => {
    test.each([false, true])('unplugging pauses all and saves; plugging in does not resume (in the background: %s)', async isInBackground => {
      const app = await launchPlaying()
      await app.after(() => app.system.setInBackground(isInBackground))
      expectPlaying(app, ALL)

      await app.after(() => app.system.unplugHeadphones())
      const positionsMs = app.positionsMs()
      expectPlaying(app, [])
      Object.values(positionsMs).forEach(positionMs => expectAbout(positionMs, 2000))
      expect(await app.savedPositionsMs()).toEqual(positionsMs)

      await app.after(() => app.system.connectHeadphones())
      expectPlaying(app, [])
      expect(app.positionsMs()).toEqual(positionsMs)

      await app.after(() => app.system.press('play'))
      expectPlaying(app, ALL)
      expectAbout(app.positionsMs().A, positionsMs.A + 1000)
    })

    test('unplugging pauses while playing alongside other apps too', async () => {
      const app = await launchPlaying({ settings: { mixWithOthers: true } })
      await app.after(() => app.system.unplugHeadphones())
      expectPlaying(app, [])
    })

    test('a device that is not in use leaves, or another arrives: the mix plays on', async () => {
      const app = await launchPlaying()
      await app.after(() => app.system.disconnectUnusedDevice())
      await app.after(() => app.system.connectHeadphones({ category: 'BluetoothA2DPOutput' }))
      expectPlaying(app, ALL)
    })
  })

  describe('other apps', () => {
    test('launching silences nobody and leaves the lock screen alone', async () => {
      const { system } = await launch()
      expect(system.lockScreen).toBeNull()
      if (os === 'android') expect(system.silencesOtherApps).toBe(false)
    })

    test('with the option on, a video starts and the mix plays on', async () => {
      const app = await launch()
      await app.after(settingsActions.change({ mixWithOthers: true }))
      await app.after(transportActions.playAll())
      expect(app.system.silencesOtherApps).toBe(false)

      app.system.setInBackground(true)
      await app.after(() => app.system.startOtherPlayer())
      expectPlaying(app, ALL)
    })

    test('with it off, a video pauses the mix, and play takes the sound back', async () => {
      const app = await launchPlaying()
      await app.after(() => app.system.startOtherPlayer())
      expectPlaying(app, [])

      await app.after(transportActions.playAll())
      expectPlaying(app, ALL)
      expect(app.system.silencesOtherApps).toBe(true)
    })

    test('the option takes effect in the middle of play', async () => {
      const app = await launchPlaying()
      for (const mixWithOthers of [true, false]) {
        await app.after(settingsActions.change({ mixWithOthers }))
        expect(app.system.silencesOtherApps).toBe(!mixWithOthers)
        expectPlaying(app, ALL)
      }
    })
  })

  describe('a call', () => {
    async function launchIntoCall (prepare, options) {
      const app = await launchPlaying(options)
      if (prepare) await app.after(prepare)
      app.system.setInBackground(true)
      await app.after(() => app.system.beginCall())
      return app
    }

    test('pauses the mix, and afterwards only what was playing returns, from where it was', async () => {
      const app = await launchIntoCall(transportActions.pauseOne('C'))
      const before = app.positionsMs()
      expectPlaying(app, [])
      await app.run(20)

      await app.after(() => app.system.endCall())
      expectPlaying(app, ['A', 'B'])
      expectAbout(app.positionsMs().A, before.A + 1000)
      expect(app.positionsMs().C).toBe(before.C)
    })

    test('does not start a paused mix by ending', async () => {
      const app = await launchIntoCall(transportActions.pauseAll())
      await app.after(() => app.system.endCall())
      expectPlaying(app, [])
    })

    test('leaves silence if the sleep timer ran out meanwhile', async () => {
      const app = await launchIntoCall(sleepTimerActions.start(1, 10))
      await app.run(60)
      await app.after(() => app.system.endCall())
      expectPlaying(app, [])
      expect(app.select(getSleepTimer).state).toBe('idle')
    })

    test('does not put the sleep timer back', async () => {
      const app = await launchIntoCall(sleepTimerActions.start(1, 10))
      await app.run(52)
      await app.after(() => app.system.endCall())
      expectPlaying(app, ALL)
      await app.run(6)
      expectPlaying(app, [])
    })

    test('leaves silence if the headphones came out meanwhile', async () => {
      const app = await launchIntoCall()
      await app.after(() => app.system.unplugHeadphones())
      await app.after(() => app.system.endCall())
      expectPlaying(app, [])
    })

    test('that refused a press of play starts the sound by ending', async () => {
      const app = await launchIntoCall()
      await app.after(transportActions.playOne('A'))
      const play = jest.spyOn(app.driver.engine, 'play')
      await app.after(() => app.system.endCall())
      expect(play.mock.calls).toEqual([['A']])
      expectPlaying(app, ['A'])
    })

    if (os === 'android') {
      test('keeps a press of play waiting and says why, and the next call pauses the mix too', async () => {
        const app = await launch()
        await app.after(() => app.system.beginCall())
        await app.after(transportActions.playAll())
        expectPlaying(app, [])
        expect(app.select(getCurrentNotice).message).toBe('Paused for a call or another app')

        await app.after(() => app.system.endCall())
        expectPlaying(app, ALL)
        await app.after(() => app.system.beginCall())
        expectPlaying(app, [])
      })
    }

    if (os === 'ios') {
      test('leaves silence if the system says not to resume, and play still works', async () => {
        const app = await launchIntoCall()
        await app.after(() => app.system.endCall({ shouldResume: false }))
        expectPlaying(app, [])
        await app.after(() => app.system.press('play'))
        expectPlaying(app, ALL)
      })
    }

    test(`while mixing is ${os === 'ios' ? 'still' : 'not'} reported`, async () => {
      const app = await launchIntoCall(null, { settings: { mixWithOthers: true } })
      expectPlaying(app, os === 'ios' ? [] : ALL)
      await app.after(() => app.system.endCall())
      expectPlaying(app, ALL)
    })
  })
}
