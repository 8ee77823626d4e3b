import {
  AnalyserNode, BiquadFilterNode, ConstantSourceNode, GainNode, WaveShaperNode,
  createBus, createDelay, createIir, createJunction, createShortIir
} from '@platform/audio/nodes'
import { SCHEDULING_LEAD_SEC } from './fade'

// How a node mixes its inputs' channels. On the phone, a node that is given none of these overwrites its input's
// buffer, which corrupts the sound for any other node that reads the same input.
const layout = (channelCount, channelInterpretation) =>
  ({ channelCount, channelInterpretation, channelCountMode: 'explicit' })
export const STEREO = layout(2, 'speakers')
export const MONO = layout(1, 'speakers') // (left + right) / 2
export const LEFT_ONLY = layout(1, 'discrete')
export const MONO_TO_LEFT = layout(2, 'discrete') // a mono input goes to the left alone

// The phone sends each edit of the graph to its audio thread through queues of fixed size, so the scheduler rations
// them. This is how many entries each kind takes. Building a parameter takes two.
const EDITS = { connection: 1, event: 1, node: 3, biquad: 9, source: 16 }

// Makes and connects the nodes of one context, and counts the edits. It also pools unused parts of the graph,
// because the phone frees a node only at a garbage collection, and some never.
export class NodeFactory {
  editCount = 0
  spares = new Map()
  // How far ahead an event must be scheduled to reach the audio thread in time. It depends on the output in use.
  leadSec = SCHEDULING_LEAD_SEC

  constructor (context) {
    this.context = context
    // Never started, so it gives stereo silence. See `keptAwake`.
    this.idleSource = this.counted(new ConstantSourceNode(context, { offset: 0 }))
  }

  counted (node, kind = 'node') {
    this.editCount += EDITS[kind]
    return node
  }

  gain (gain, channels) { return this.counted(new GainNode(this.context, { gain, ...channels })) }
  delay (frames, channels) { return this.counted(createDelay(this.context, frames, channels)) }
  iir (filter, channels) { return this.counted(createIir(this.context, filter, channels)) }
  analyser (options) { return this.counted(new AnalyserNode(this.context, options)) }

  // Sums its inputs, and does nothing else.
  junction (channels) { return this.counted(createJunction(this.context, channels)) }

  // A junction whose inputs come and go.
  bus (channels) { return this.keptAwake(this.counted(createBus(this.context, channels))) }

  // An IIR filter whose impulse response has died away within `tailFrames`.
  shortIir (filter, tailFrames, channels) {
    return this.counted(createShortIir(this.context, filter, tailFrames, channels))
  }

  // The phone ignores a curve that is given to the constructor.
  shaper (curve, channels) { return this.counted(Object.assign(new WaveShaperNode(this.context, channels), { curve })) }

  // It filters its input's buffer in place, so nothing else may read that input. The phone still clears a buffer
  // of `channelCount` channels for it in every quantum.
  biquad ({ type, frequencyHz, q }, { channelCount }) {
    const options = { type, frequency: frequencyHz, Q: q, channelCount }
    return this.counted(new BiquadFilterNode(this.context, options), 'biquad')
  }

  // Gives a node whose inputs come and go a silent input that stays.
  // The phone switches off a node with no input, and does not always switch it on again.
  keptAwake (node) {
    return this.chain(this.idleSource, node)
  }

  // Connects each node to the next, and returns the last. An array of nodes is summed into the next.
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

  // A pooled part of this kind if there is one, or else a new one from `build(factory)`.
  borrow (kind, build) {
    return this.spares.get(kind)?.pop() ?? build(this)
  }

  giveBack (kind, part) {
    if (!this.spares.has(kind)) this.spares.set(kind, [])
    this.spares.get(kind).push(part)
  }
}
