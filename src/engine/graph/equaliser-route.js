import { EQ_FILTERS, designEqualiser } from '../equaliser'
import { closedGate } from './plain-route'
import { MONO, STEREO } from './workshop'

// Any shorter, and a change at 60 Hz leaves a thump below 12 Hz. Any longer, and a value that waits
// for the running fade is not fully heard within 150 ms.
export const EQUALISER_FADE_SEC = 0.055
// The lowest filter's ringing takes this long to die away.
const RING_SEC = 0.15

// The phone has no channel splitter. Twice the middle, less the sound, is the sound with its sides swapped.
function swapSides (workshop, source) {
  const parts = [workshop.gain(2, MONO), workshop.gain(-1, STEREO)].map(part => workshop.chain(source, part))
  return workshop.chain(parts, workshop.junction(STEREO))
}

function buildLane (workshop, channels, filterCount) {
  const gate = closedGate(workshop, channels === 'mono' ? MONO : STEREO)
  const filters = EQ_FILTERS.slice(0, filterCount).map(filter => workshop.biquad(filter))
  return {
    gate,
    outlets: { stereo: workshop.chain(channels === 'swapped' ? swapSides(workshop, gate) : gate, ...filters) },
    tune: gainsDb => filters.forEach((filter, index) => workshop.set(filter.gain, gainsDb[index]))
  }
}

// Swap or the fold to mono, then the equaliser. With all sliders level there are no filters at all.
export function equaliserRoute ({ mode, swapLR, eq }) {
  const channels = mode === 'spatial' ? 'mono' : swapLR ? 'swapped' : 'stereo'
  const isLevel = eq.every(db => db === eq[0])
  const { gainDb, filterGainsDb } = isLevel ? { gainDb: eq[0], filterGainsDb: [] } : designEqualiser(eq)
  return {
    kind: `${channels} through ${filterGainsDb.length} filters`,
    build: workshop => buildLane(workshop, channels, filterGainsDb.length),
    tuning: filterGainsDb,
    gain: 10 ** (gainDb / 20),
    ringSec: isLevel ? 0 : RING_SEC
  }
}
