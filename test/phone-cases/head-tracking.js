/* eslint-env jest */
import { settingsActions } from '@core/settings'
import { getHeadTracking } from '@core/system'
import { transportActions } from '@core/transport'

const AIRPODS = { category: 'BluetoothA2DPOutput', hasSensors: true }

const yawDeg = app => Math.round(app.driver.engine.yawRad * 180 / Math.PI)
const face = (app, ...anglesDeg) => app.after(() => anglesDeg.forEach(angleDeg => app.system.faceDeg(angleDeg)))

export function describeHeadTracking (os, launch) {
  if (os === 'android') {
    test('head tracking is greyed out with the reason, even if a restored backup has it on', async () => {
      const app = await launch({ settings: { headTracking: true } })
      await app.after(transportActions.playAll())
      expect(app.select(getHeadTracking)).toEqual({ isAvailable: false, reason: expect.stringContaining('Android') })
      expect(app.system.device.isSendingYaw).toBe(false)
    })
    return
  }

  describe('head tracking', () => {
    async function launchTracking () {
      const app = await launch({ settings: { headTracking: true }, prepare: system => system.connectHeadphones(AIRPODS) })
      await app.after(transportActions.playAll())
      return app
    }

    test('counts clockwise from where the head faced when play began, across the back too', async () => {
      const app = await launchTracking()
      await face(app, -170)
      expect(yawDeg(app)).toBe(0)
      await face(app, 160)
      expect(yawDeg(app)).toBe(30)
      await face(app, -125)
      expect(yawDeg(app)).toBe(-45)

      await app.after(transportActions.pauseAll())
      await app.after(transportActions.playAll())
      await face(app, -125, -135)
      expect(yawDeg(app)).toBe(10)
    })

    test('switching it off faces front, and on again starts afresh', async () => {
      const app = await launchTracking()
      await face(app, 0, -90)
      await app.after(settingsActions.change({ headTracking: false }))
      expect([yawDeg(app), app.system.device.isSendingYaw]).toEqual([0, false])

      await app.after(settingsActions.change({ headTracking: true }))
      await face(app, -90, -70)
      expect(yawDeg(app)).toBe(-20)
    })

    test('losing the earphones resets it and greys it out, until they return', async () => {
      const app = await launchTracking()
      await face(app, 0, -90)
      await app.after(() => app.system.senseEarphones(false))
      expect(yawDeg(app)).toBe(0)
      expect(app.select(getHeadTracking)).toEqual({ isAvailable: false, reason: expect.stringContaining('No earphones') })

      await app.after(() => app.system.senseEarphones(true))
      await face(app, 50, 45)
      expect(yawDeg(app)).toBe(5)
      expect(app.select(getHeadTracking).isAvailable).toBe(true)
    })

    test('a head at rest does not trouble the engine', async () => {
      const app = await launchTracking()
      const setListenerYaw = jest.spyOn(app.driver.engine, 'setListenerYaw')
      await face(app, 20, 20.3, 19.6, 20.5)
      expect(setListenerYaw).not.toHaveBeenCalled()
    })

    test('motion access is asked for only when it is switched on, which needs Bluetooth earphones', async () => {
      const app = await launch({ prepare: system => { system.device.motionAccess = 'unasked' } })
      expect(app.select(getHeadTracking).isAvailable).toBe(false)
      await app.after(() => app.system.connectHeadphones(AIRPODS))
      expect(app.select(getHeadTracking).isAvailable).toBe(true)
      expect(app.system.device.motionAccess).toBe('unasked')

      await app.after(settingsActions.change({ headTracking: true }))
      expect(app.system.device.motionAccess).toBe('granted')
    })

    test('where iOS cannot watch for earphones, any on Bluetooth make the switch usable, and it works', async () => {
      const app = await launch({ prepare: system => { system.device.canWatch = false } })
      expect(app.select(getHeadTracking).isAvailable).toBe(false)
      await app.after(() => app.system.connectHeadphones(AIRPODS))
      expect(app.select(getHeadTracking).isAvailable).toBe(true)

      await app.after(settingsActions.change({ headTracking: true }))
      await app.after(transportActions.playAll())
      await face(app, 0, -40)
      expect(yawDeg(app)).toBe(40)
    })

    test('withdrawn access is noticed on returning to the app', async () => {
      const app = await launchTracking()
      app.system.setInBackground(true)
      app.system.device.motionAccess = 'denied'
      await app.after(() => app.system.setInBackground(false))
      expect(app.select(getHeadTracking)).toEqual({ isAvailable: false, reason: expect.stringContaining('Motion & Fitness') })
      expect(app.system.device.isSendingYaw).toBe(false)
    })
  })
}
