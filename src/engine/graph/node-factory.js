import { AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode, createDelay, createJunction, createShortIir } from '@platform/audio/nodes'

// The phone's nodes work in their input's buffer unless told a channel count, which corrupts any fan-out.
const layout = (channelCount, channelInterpretation) => ({ channelCount, channelInterpretation, channelCountMode: 'explicit' })
export const STEREO = layout(2, 'speakers')
export const MONO = layout(1, 'speakers') // (left + right) / 2
export const LEFT_ONLY = layout(1, 'discrete')
export const MONO_TO_LEFT = layout(2, 'discrete') // a mono input goes to the left alone

// What each act adds to the phone's queues for its audio thread. A parameter is built with two events.
const EDITS = { connection: 1, event: 1, node: 3, biquad: 9, source: 16 }

// Makes and joins the nodes of one context, counts what that costs, and keeps spare parts for reuse:
// the phone frees a node only at a garbage collection, and some never.
export class NodeFactory {
  editCount = 0
  spares = new Map()

  constructor (context) {
    this.context = context
    // Never started. The phone switches off a node with no input, and does not always switch it on again.
    this.idleSource = this.counted(new ConstantSourceNode(context, { offset: 0 }))
  }

  counted (node, kind = 'node') {
    this.editCount += EDITS[kind]
    return node
  }

  gain (gain, channels) { return this.counted(new GainNode(this.context, { gain, ...channels })) }
  junction (channels) { return this.counted(createJunction(this.context, channels)) }
  delay (frames, channels) { return this.counted(createDelay(this.context, frames, channels)) }
  iir ({ feedforward, feedback }) { return this.counted(this.context.createIIRFilter(feedforward, feedback)) }
  shortIir (filter, ringFrames) { return this.counted(createShortIir(this.context, filter, ringFrames)) }
  analyser (options) { return this.counted(new AnalyserNode(this.context, options)) }

  // The phone ignores a curve that is given to the constructor.
  shaper (curve) { return this.counted(Object.assign(new WaveShaperNode(this.context), { curve })) }

  biquad ({ type, frequencyHz, q }) {
    return this.counted(new BiquadFilterNode(this.context, { type, frequency: frequencyHz, Q: q }), 'biquad')
  }

  // For a node whose inputs come and go.
  keptAwake (node) {
    return this.chain(this.idleSource, node)
  }

  // Joins each node to the next, and gives the last. An array of nodes is summed into the next.
  chain (...nodes) {
    return nodes.reduce((sources, target) => {
      for (const source of [sources].flat()) this.counted(source.connect(target), 'connection')
      return target
    })
  }

  disconnect (source, target) {
    this.counted(source.disconnect(target), 'connection')
  }

  set (parameter, value, atSec = this.context.currentTime) {
    this.counted(parameter.setValueAtTime(value, atSec), 'event')
  }

  borrow (kind, build) {
    return this.spares.get(kind)?.pop() ?? build(this)
  }

  giveBack (kind, part) {
    if (!this.spares.has(kind)) this.spares.set(kind, [])
    this.spares.get(kind).push(part)
  }
}
