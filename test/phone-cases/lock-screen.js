/* eslint-env jest */
import { PlaybackNotificationManager } from 'react-native-audio-api'
import { sceneActions } from '@core/scenes'
import { transportActions } from '@core/transport'
import { LENGTH_MS } from '@test/support/phone-app'
import { expectAbout, expectPlaying } from './expectations'

const CONTROLS = ['pause', 'play', 'skipBackward', 'skipForward']

export function describeLockScreen (os, launch) {
  async function launchLocked (tracks) {
    const app = await launch({ tracks })
    await app.after(transportActions.playAll())
    app.system.setInBackground(true)
    return app
  }

  describe('the lock screen', () => {
    test('names the scene, and pauses and plays the mix as a whole', async () => {
      const app = await launchLocked({ C: { playing: false } })
      expect(app.system.lockScreen).toEqual({ title: 'Three tones', subtitle: '3 tracks', isPlaying: true, controls: CONTROLS })

      await app.after(() => app.system.press('pause'))
      expectPlaying(app, [])
      expect(app.system.lockScreen.isPlaying).toBe(false)

      await app.after(() => app.system.press('play'))
      expectPlaying(app, ['A', 'B'])
      expect(app.system.lockScreen.isPlaying).toBe(true)
    })

    test('skips every playing track 10 s back, but not past its start', async () => {
      const app = await launchLocked({ A: { positionMs: 40000 }, B: { positionMs: 3000 }, C: { positionMs: 50000, playing: false } })
      await app.after(() => app.system.press('skipBackward'))
      expectAbout(app.positionsMs().A, 32000)
      expectAbout(app.positionsMs().B, 1000)
      expect(app.positionsMs().C).toBe(50000)
      expectPlaying(app, ['A', 'B'])
    })

    test('skips 30 s forward, but not past the end', async () => {
      const app = await launchLocked({ B: { positionMs: LENGTH_MS - 20000 }, C: { playing: false } })
      await app.after(() => app.system.press('skipForward'))
      expectAbout(app.positionsMs().A, 32000)
      expect(app.positionsMs()).toMatchObject({ B: LENGTH_MS, C: 0 })
      expectPlaying(app, ['A'])
    })

    test('adds up skips that come in a rush', async () => {
      const app = await launchLocked()
      await app.after(() => ['skipForward', 'skipForward', 'skipBackward'].forEach(control => app.system.press(control)))
      expectAbout(app.positionsMs().A, 52000)
    })

    test('follows a new name, and empties with the scene', async () => {
      const app = await launchLocked()
      await app.after(sceneActions.rename('scene', 'Rain'))
      expect(app.system.lockScreen.title).toBe('Rain')
      await app.after(sceneActions.remove('scene'))
      expect(app.system.lockScreen).toBeNull()
    })

    test('can be refused by the system without stopping the mix, and is tried again', async () => {
      const app = await launch()
      const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
      jest.spyOn(PlaybackNotificationManager, 'show').mockRejectedValueOnce(new Error('Refused'))
      await app.after(transportActions.playAll())
      expectPlaying(app, ['A', 'B', 'C'])
      expect(warn).toHaveBeenCalledTimes(1)

      await app.after(transportActions.pauseAll())
      expect(app.system.lockScreen).toMatchObject({ isPlaying: false, controls: CONTROLS })
    })

    if (os === 'android') {
      test('stays when a playing app is closed, goes when a paused one is, and comes back whole', async () => {
        const app = await launchLocked()
        await app.after(() => app.system.closeWindow())
        await app.after(() => app.system.press('pause'))
        await app.after(() => app.system.closeWindow())
        expect(app.system.lockScreen).toBeNull()

        await app.after(transportActions.playAll())
        expect(app.system.lockScreen).toMatchObject({ isPlaying: true, controls: CONTROLS })
      })
    }
  })
}
