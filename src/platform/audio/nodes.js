export const { AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode } = globalThis

export const createDelay = (context, frames, options) =>
  new globalThis.DelayNode(context, { ...options, delayTime: frames / context.sampleRate, maxDelayTime: (frames + 1) / context.sampleRate })

export const createJunction = (context, options) => new GainNode(context, options)

// An IIR filter that has died away within `ringFrames`. Chromium takes 9 ms to make an IIRFilterNode, which a drag
// would feel, and 0.3 ms to make a convolver of its impulse response.
export function createShortIir (context, { feedforward, feedback }, ringFrames) {
  const response = new Float64Array(ringFrames)
  response.set(feedforward)
  for (let frame = 0; frame < ringFrames; frame++) {
    response[frame] /= feedback[0]
    for (let lag = 1; lag < feedback.length && frame + lag < ringFrames; lag++) response[frame + lag] -= feedback[lag] * response[frame]
  }
  const buffer = context.createBuffer(1, ringFrames, context.sampleRate)
  buffer.getChannelData(0).set(response)
  return new globalThis.ConvolverNode(context, { buffer, disableNormalization: true })
}
