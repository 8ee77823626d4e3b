import { DelayNode } from 'react-native-audio-api'
import { QUANTUM_FRAMES } from './constants'

export { AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode } from 'react-native-audio-api'

// The library rounds a delay down to whole frames, and its ring must also hold the block being written.
export const createDelay = (context, frames, options) => new DelayNode(context, {
  ...options,
  delayTime: (frames + 0.5) / context.sampleRate,
  maxDelayTime: (frames + 2 * QUANTUM_FRAMES) / context.sampleRate
})

// The library works out a gain for every sample, even a constant one. A delay of nothing costs far less.
export const createJunction = (context, options) => createDelay(context, 0, options)

export const createShortIir = (context, { feedforward, feedback }) => context.createIIRFilter(feedforward, feedback)
