import { AudioNode, DelayNode, WaveShaperNode } from 'react-native-audio-api'
import { QUANTUM_FRAMES } from './constants'

export { AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode } from 'react-native-audio-api'

// The library rounds a delay down to whole frames, and its ring buffer must also hold the block being written.
export const createDelay = (context, frames, options) => new DelayNode(context, {
  ...options,
  delayTime: (frames + 0.5) / context.sampleRate,
  maxDelayTime: (frames + 2 * QUANTUM_FRAMES) / context.sampleRate
})

// The library works out a gain for every sample, even a constant one. A delay of zero frames costs far less.
export const createJunction = (context, options) => createDelay(context, 0, options)

// A wave shaper with no curve costs less again, but cannot add channels: one of its inputs must have them all.
export const createBus = (context, options) => new WaveShaperNode(context, options)

// The library does not export IIRFilterNode, and its `createIIRFilter` takes no channel options. Its native one does.
export const createIir = (context, filter, options) =>
  new AudioNode(context, context.context.createIIRFilter({ ...options, ...filter }))

export const createShortIir = (context, filter, tailFrames, options) => createIir(context, filter, options)
