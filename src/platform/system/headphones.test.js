/* eslint-env jest */
import fc from 'fast-check'
import { DeviceEventEmitter } from 'react-native'
import { trackYaw, watchYaw } from './headphones'

const angleRad = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true })

test('wherever the head starts and turns, the yaw is within a degree of its clockwise turn, and ends as null', () => {
  fc.assert(fc.property(angleRad, fc.array(angleRad), (frontRad, facingsRad) => {
    let yawRad = 0
    const stopWatching = watchYaw(value => { yawRad = value })
    const stopTracking = trackYaw()

    for (const facingRad of [frontRad, ...facingsRad]) {
      DeviceEventEmitter.emit('headYaw', { yawRad: facingRad })
      expect(Math.abs(yawRad)).toBeLessThanOrEqual(Math.PI)
      expect(Math.cos(yawRad - (frontRad - facingRad))).toBeGreaterThanOrEqual(Math.cos(1.001 * Math.PI / 180))
    }
    stopTracking()
    stopWatching()
    expect(yawRad).toBeNull()
  }), { seed: 1 })
})
