import { EQ_FILTERS, designEqualiser } from '../equaliser'
import { buildFader } from './crossfader'
import { MONO, STEREO } from './node-factory'

// Any shorter, and a change at 60 Hz leaves a thump below 12 Hz. Any longer, and a value that waits
// for the running fade is not fully heard within 150 ms.
export const EQUALISER_FADE_SEC = 0.055
// The lowest filter's ringing takes this long to die away.
const TAIL_SEC = 0.15

// The phone has no channel splitter. So (left + right) goes to both sides, and each side takes itself away.
function swapSides (factory, source) {
  const parts = [factory.gain(2, MONO), factory.gain(-1, STEREO)].map(part => factory.chain(source, part))
  return factory.chain(parts, factory.junction(STEREO))
}

function buildLane (factory, channels, filterCount) {
  const layout = channels === 'mono' ? MONO : STEREO
  const fader = buildFader(factory, layout)
  const filters = EQ_FILTERS.slice(0, filterCount).map(filter => factory.biquad(filter, layout))
  return {
    fader,
    outputs: { stereo: factory.chain(channels === 'swapped' ? swapSides(factory, fader) : fader, ...filters) },
    tune: gainsDb => filters.forEach((filter, index) => factory.set(filter.gain, gainsDb[index]))
  }
}

// Swaps the sides or mixes down to mono, then equalises. With all sliders level, a gain does it with no filters.
export function equaliserStage ({ mode, swapLR, eq }) {
  const channels = mode === 'spatial' ? 'mono' : swapLR ? 'swapped' : 'stereo'
  const isLevel = eq.every(db => db === eq[0])
  const { gainDb, filterGainsDb } = isLevel ? { gainDb: eq[0], filterGainsDb: [] } : designEqualiser(eq)
  return {
    kind: `${channels} through ${filterGainsDb.length} filters`,
    build: factory => buildLane(factory, channels, filterGainsDb.length),
    tuning: filterGainsDb,
    gain: 10 ** (gainDb / 20),
    tailSec: isLevel ? 0 : TAIL_SEC
  }
}
