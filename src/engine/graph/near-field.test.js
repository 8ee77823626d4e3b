/* eslint-env jest */
import fc from 'fast-check'
import { nearFieldGains } from './near-field'

// The sphere's gain, summed term by term.
function seriesGain (distanceM, cosine) {
  let [sum, legendre, previous] = [0, 1, 0]
  for (let m = 0; m < 40; m++) {
    sum += (2 * m + 1) / (m + 1) * (0.0875 / distanceM) ** m * legendre
    const next = ((2 * m + 1) * cosine * legendre - m * previous) / (m + 1)
    previous = legendre
    legendre = next
  }
  return sum
}

const within = (min, max) => fc.nat(1000).map(step => min + (max - min) * step / 1000)

test("the ears keep their power and differ as the sphere's series says", () => fc.assert(fc.property(
  within(0, Math.PI), within(0.2, 1),
  (azimuthRad, distanceM) => {
    const { nearEar, farEar } = nearFieldGains(azimuthRad, distanceM)
    const ratioAt = atM => seriesGain(atM, Math.sin(azimuthRad)) / seriesGain(atM, -Math.sin(azimuthRad))
    expect(nearEar ** 2 + farEar ** 2).toBeCloseTo(2, 9)
    expect(nearEar / farEar).toBeCloseTo(ratioAt(distanceM) / ratioAt(1), 9)
  }
), { seed: 1 }))
