import table from './hrtf-table.json'
import { closedGate } from './plain-stage'
import { LEFT_ONLY, MONO, MONO_TO_LEFT } from './node-factory'

const DIRECTION_COUNT = table.rightEar.length
// By then every filter in the table has died away by over 120 dB.
const FILTER_RING_FRAMES = 512
const RING_SEC = 0.015

function buildEars (factory, direction) {
  const gate = closedGate(factory, MONO)
  const ear = response => factory.chain(gate, factory.delay(response.delayFrames, MONO), factory.shortIir(response, FILTER_RING_FRAMES))
  const mirrored = (DIRECTION_COUNT - direction) % DIRECTION_COUNT
  return { gate, outlets: { leftEar: ear(table.rightEar[mirrored]), rightEar: ear(table.rightEar[direction]) } }
}

// A delay and a filter for each ear, from the nearest measured direction.
export function binauralStage (azimuthRad, gain) {
  const turns = azimuthRad / (2 * Math.PI)
  const direction = Math.round((turns - Math.floor(turns)) * DIRECTION_COUNT) % DIRECTION_COUNT
  return { kind: `ears ${direction}`, build: factory => buildEars(factory, direction), gain, ringSec: RING_SEC }
}

// Every track's ears are summed first, and made stereo once: the right on both sides, plus the difference on the left.
export function buildEarBuses (factory, stereoBus) {
  const [leftEar, rightEar] = [MONO, MONO].map(channels => factory.keptAwake(factory.junction(channels)))
  const negatedRight = factory.chain(rightEar, factory.gain(-1, LEFT_ONLY))
  factory.chain([leftEar, negatedRight], factory.junction(MONO_TO_LEFT), stereoBus)
  factory.chain(rightEar, stereoBus)
  return { leftEar, rightEar }
}
