export const { AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode } = globalThis

export const createDelay = (context, frames, options) =>
  new globalThis.DelayNode(context, { ...options, delayTime: frames / context.sampleRate, maxDelayTime: (frames + 1) / context.sampleRate })

export const createJunction = (context, options) => new GainNode(context, options)
