import { buildFader } from './crossfader'
import table from './hrtf-table.json'
import { NEAR_FIELD_M, nearFieldGains } from './near-field'
import { MONO, MONO_TO_LEFT } from './node-factory'

// A direction is a row of the table: they run clockwise from straight ahead.
const DIRECTION_COUNT = table.rightEar.length
// By then every filter in the table has died away by over 120 dB.
const FILTER_TAIL_FRAMES = 512
const TAIL_SEC = 0.015
// Above this frequency the head shadows the far ear.
const HEAD_SHADOW_SHELF = { type: 'highshelf', frequencyHz: 800, q: 1 }

const mirrored = direction => (DIRECTION_COUNT - direction) % DIRECTION_COUNT
const isCentred = direction => mirrored(direction) === direction

// The table holds the right ear. The left ear hears what the right would from the mirrored direction.
function buildEar (factory, input, direction) {
  const { delayFrames, ...filter } = table.rightEar[direction]
  const delayed = delayFrames ? factory.chain(input, factory.delay(delayFrames, MONO)) : input
  return factory.chain(delayed, factory.shortIir(filter, FILTER_TAIL_FRAMES, MONO))
}

function buildFarLane (factory, direction) {
  const fader = buildFader(factory, MONO)
  const rightEar = buildEar(factory, fader, direction)
  const leftEar = isCentred(direction) ? rightEar : buildEar(factory, fader, mirrored(direction))
  return { fader, outputs: { leftEar, rightEar } }
}

// The fader raises both ears by the near ear's gain, and a second gain lowers the far ear to its own. That keeps the
// power of the bass, which the ears share. Nearly all of the treble is in the near ear already, so there the rise
// would only make the sound louder: a shelf takes it off again.
function buildNearLane (factory, direction) {
  const fader = buildFader(factory, MONO)
  const shelf = factory.biquad(HEAD_SHADOW_SHELF, MONO)
  const nearSide = factory.chain(fader, shelf, factory.junction(MONO))
  const farSide = factory.chain(nearSide, factory.gain(0, MONO))
  const [left, right] = direction < DIRECTION_COUNT / 2 ? [farSide, nearSide] : [nearSide, farSide]
  return {
    fader,
    outputs: { leftEar: buildEar(factory, left, mirrored(direction)), rightEar: buildEar(factory, right, direction) },
    tune ([nearEar, farEar]) {
      factory.set(shelf.gain, -20 * Math.log10(nearEar))
      factory.set(farSide.gain, farEar / nearEar)
    }
  }
}

// Places a sound with a delay and a filter for each ear, from the nearest measured direction.
export function binauralStage (azimuthRad, distanceM, gain) {
  const turns = azimuthRad / (2 * Math.PI)
  const direction = Math.round((turns - Math.floor(turns)) * DIRECTION_COUNT) % DIRECTION_COUNT
  if (distanceM >= NEAR_FIELD_M || isCentred(direction)) {
    const build = factory => buildFarLane(factory, direction)
    return { kind: `far ears ${direction}`, build, gain, tailSec: TAIL_SEC }
  }

  // By the rounded direction, or each tremor of a tracked head would start a crossfade.
  const { nearEar, farEar } = nearFieldGains(2 * Math.PI * direction / DIRECTION_COUNT, distanceM)
  return {
    kind: `near ears ${direction}`,
    build: factory => buildNearLane(factory, direction),
    tuning: [nearEar, farEar],
    gain: gain * nearEar,
    tailSec: TAIL_SEC
  }
}

// All tracks share one mono bus for each ear. The phone has no channel merger, so the two are made stereo by
// putting the right ear on both sides, and adding (left - right) on the left.
export function buildEarBuses (factory, stereoBus) {
  const [leftEar, rightEar] = [MONO, MONO].map(channels => factory.bus(channels))
  // On the phone, a filter of one tap costs less than a gain.
  const negatedRight = factory.chain(rightEar, factory.iir({ feedforward: [-1], feedback: [1] }, MONO))
  factory.chain([leftEar, negatedRight], factory.junction(MONO_TO_LEFT), stereoBus)
  factory.chain(rightEar, stereoBus)
  return { leftEar, rightEar }
}
