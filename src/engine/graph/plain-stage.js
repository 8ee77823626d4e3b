import { STEREO } from './node-factory'

export const closedGate = (factory, channels) => factory.keptAwake(factory.gain(0, channels))

function build (factory) {
  const gate = closedGate(factory, STEREO)
  return { gate, outlets: { stereo: gate } }
}

export const plainStage = gain => ({ kind: 'plain', build, gain })
