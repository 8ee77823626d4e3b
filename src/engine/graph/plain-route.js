import { STEREO } from './workshop'

export const closedGate = (workshop, channels) => workshop.keptAwake(workshop.gain(0, channels))

function build (workshop) {
  const gate = closedGate(workshop, STEREO)
  return { gate, outlets: { stereo: gate } }
}

export const plainRoute = gain => ({ kind: 'plain', build, gain })
