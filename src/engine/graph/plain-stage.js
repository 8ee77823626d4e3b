import { buildFader } from './crossfader'
import { STEREO } from './node-factory'

function build (factory) {
  const fader = buildFader(factory, STEREO)
  return { fader, outputs: { stereo: fader } }
}

// A gain, and nothing else.
export const plainStage = gain => ({ kind: 'plain', build, gain })
