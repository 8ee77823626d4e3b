import table from './hrtf-table.json'
import { closedGate } from './plain-route'
import { LEFT_ONLY, MONO, MONO_TO_LEFT } from './workshop'

const DIRECTION_COUNT = table.rightEar.length
// By then every filter in the table has died away by over 120 dB.
const FILTER_RING_FRAMES = 512
const RING_SEC = 0.015

function buildEars (workshop, direction) {
  const gate = closedGate(workshop, MONO)
  const ear = response => workshop.chain(gate, workshop.delay(response.delayFrames, MONO), workshop.shortIir(response, FILTER_RING_FRAMES))
  const mirrored = (DIRECTION_COUNT - direction) % DIRECTION_COUNT
  return { gate, outlets: { leftEar: ear(table.rightEar[mirrored]), rightEar: ear(table.rightEar[direction]) } }
}

// A delay and a filter for each ear, from the nearest measured direction.
export function binauralRoute (azimuthRad, gain) {
  const turns = azimuthRad / (2 * Math.PI)
  const direction = Math.round((turns - Math.floor(turns)) * DIRECTION_COUNT) % DIRECTION_COUNT
  return { kind: `ears ${direction}`, build: workshop => buildEars(workshop, direction), gain, ringSec: RING_SEC }
}

// Every track's ears are summed first, and made stereo once: the right on both sides, plus the difference on the left.
export function buildEarBuses (workshop, stereoBus) {
  const [leftEar, rightEar] = [MONO, MONO].map(channels => workshop.keptAwake(workshop.junction(channels)))
  const negatedRight = workshop.chain(rightEar, workshop.gain(-1, LEFT_ONLY))
  workshop.chain([leftEar, negatedRight], workshop.junction(MONO_TO_LEFT), stereoBus)
  workshop.chain(rightEar, stereoBus)
  return { leftEar, rightEar }
}
