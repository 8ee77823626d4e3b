export const { AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode } = globalThis

export const createDelay = (context, frames, options) => new globalThis.DelayNode(context, {
  ...options,
  delayTime: frames / context.sampleRate,
  maxDelayTime: (frames + 1) / context.sampleRate
})

export const createJunction = (context, options) => new GainNode(context, options)
export const createBus = createJunction

export const createIir = (context, filter, options) => new globalThis.IIRFilterNode(context, { ...options, ...filter })

// An IIR filter that has died away within `tailFrames`. Chromium takes 9 ms to make an IIRFilterNode, which a drag
// would feel, and 0.3 ms to make a convolver of its impulse response.
export function createShortIir (context, { feedforward, feedback }, tailFrames, options) {
  const response = new Float64Array(tailFrames)
  response.set(feedforward)
  for (let frame = 0; frame < tailFrames; frame++) {
    response[frame] /= feedback[0]
    for (let lag = 1; lag < feedback.length && frame + lag < tailFrames; lag++) {
      response[frame + lag] -= feedback[lag] * response[frame]
    }
  }
  const buffer = context.createBuffer(1, tailFrames, context.sampleRate)
  buffer.getChannelData(0).set(response)
  return new globalThis.ConvolverNode(context, { ...options, buffer, disableNormalization: true })
}
