import { EQ_FILTERS, designEqualiser } from '../equaliser'
import { closedGate } from './plain-stage'
import { MONO, STEREO } from './node-factory'

// Any shorter, and a change at 60 Hz leaves a thump below 12 Hz. Any longer, and a value that waits
// for the running fade is not fully heard within 150 ms.
export const EQUALISER_FADE_SEC = 0.055
// The lowest filter's ringing takes this long to die away.
const RING_SEC = 0.15

// The phone has no channel splitter. Twice the middle, less the sound, is the sound with its sides swapped.
function swapSides (factory, source) {
  const parts = [factory.gain(2, MONO), factory.gain(-1, STEREO)].map(part => factory.chain(source, part))
  return factory.chain(parts, factory.junction(STEREO))
}

function buildLane (factory, channels, filterCount) {
  const gate = closedGate(factory, channels === 'mono' ? MONO : STEREO)
  const filters = EQ_FILTERS.slice(0, filterCount).map(filter => factory.biquad(filter))
  return {
    gate,
    outlets: { stereo: factory.chain(channels === 'swapped' ? swapSides(factory, gate) : gate, ...filters) },
    tune: gainsDb => filters.forEach((filter, index) => factory.set(filter.gain, gainsDb[index]))
  }
}

// Swap or the fold to mono, then the equaliser. With all sliders level there are no filters at all.
export function equaliserStage ({ mode, swapLR, eq }) {
  const channels = mode === 'spatial' ? 'mono' : swapLR ? 'swapped' : 'stereo'
  const isLevel = eq.every(db => db === eq[0])
  const { gainDb, filterGainsDb } = isLevel ? { gainDb: eq[0], filterGainsDb: [] } : designEqualiser(eq)
  return {
    kind: `${channels} through ${filterGainsDb.length} filters`,
    build: factory => buildLane(factory, channels, filterGainsDb.length),
    tuning: filterGainsDb,
    gain: 10 ** (gainDb / 20),
    ringSec: isLevel ? 0 : RING_SEC
  }
}
