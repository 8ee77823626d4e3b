import { FADE_SEC, QUANTUM_SEC, SCHEDULING_LEAD_SEC, fade } from './fade'

const needSameLane = (a, b) => a.kind === b.kind && String(a.tuning) === String(b.tuning)

// The gain at the head of a lane. It starts at zero.
export const buildFader = (factory, channels) => factory.keptAwake(factory.gain(0, channels))

// One step of the signal path, whose settings can change without a click.
//
// Retuning a filter while it sounds would click. So the input runs through a "lane", which is a fader followed by
// the step's nodes, and a change sets up a second lane and crossfades to it. The fader comes first so that the new
// lane's filters start from silence and the old lane's ring out: neither needs warming up or flushing.
//
// The wanted sound is described by a "stage":
//   kind     lanes of one kind have the same nodes, and are pooled
//   build    makes a lane: { fader, outputs, tune }, and `discard` if it is not to be pooled.
//            Each of its outputs feeds the crossfader's output of the same name.
//   tuning   the values that `tune` gives the lane's parameters
//   gain     the fader's level. A change of this alone needs no second lane.
//   tailSec  how long the lane goes on sounding after its fader has closed
export class Crossfader {
  current = null // { lane, stage }
  outgoing = [] // { lane, stage, silentAtSec }, oldest first
  fadeEndSec = 0

  constructor (factory, input, outputs, fadeSec = FADE_SEC) {
    Object.assign(this, { factory, input, outputs, fadeSec })
  }

  // Moves towards `stage`, at once if the input is `silent`. Returns true while it needs calling again soon.
  // Only one fade runs at a time, so stages that come and go during a fade are never heard.
  follow (stage, { silent }) {
    const { current, factory } = this
    const nowSec = factory.context.currentTime
    while (this.outgoing[0]?.silentAtSec <= nowSec) this.disconnectLane(this.outgoing.shift())

    const hasArrived = current && needSameLane(current.stage, stage) && current.stage.gain === stage.gain
    if (hasArrived) return this.outgoing.length > 0
    if (!current || (silent && nowSec >= this.fadeEndSec)) this.jumpTo(stage)
    // A fade is scheduled just before the last one ends, so that a drag is followed without a pause.
    else if (nowSec + factory.leadSec + SCHEDULING_LEAD_SEC >= this.fadeEndSec) this.fadeTo(stage)
    return true
  }

  jumpTo (stage) {
    if (this.current) {
      this.factory.set(this.current.lane.fader.gain, 0)
      this.retireCurrent(this.factory.context.currentTime)
    }
    this.current = this.connectLane(stage)
    this.factory.set(this.current.lane.fader.gain, stage.gain)
  }

  fadeTo (stage) {
    const { factory, current } = this
    const next = needSameLane(current.stage, stage) ? { lane: current.lane, stage } : this.connectLane(stage)
    // The clock is read after the lane is built, as building can take longer than the lead.
    const atSec = Math.max(factory.context.currentTime + factory.leadSec, this.fadeEndSec)
    const fadeLane = ({ lane }, from, to) => fade(factory, lane.fader, { from, to, atSec, lengthSec: this.fadeSec })

    if (next.lane === current.lane) {
      this.fadeEndSec = fadeLane(next, current.stage.gain, stage.gain)
    } else {
      this.fadeEndSec = Math.max(fadeLane(next, 0, stage.gain), fadeLane(current, current.stage.gain, 0))
      this.retireCurrent(this.fadeEndSec)
    }
    this.current = next
  }

  retireCurrent (faderClosedAtSec) {
    const { lane, stage } = this.current
    this.outgoing.push({ lane, stage, silentAtSec: faderClosedAtSec + QUANTUM_SEC + (stage.tailSec ?? 0) })
  }

  connectLane (stage) {
    const { factory } = this
    const lane = factory.borrow(stage.kind, stage.build)
    lane.tune?.(stage.tuning)
    factory.chain(this.input, lane.fader)
    for (const [name, output] of Object.entries(lane.outputs)) factory.chain(output, this.outputs[name])
    return { lane, stage }
  }

  disconnectLane ({ lane, stage }) {
    const { factory } = this
    factory.disconnect(this.input, lane.fader)
    for (const [name, output] of Object.entries(lane.outputs)) factory.disconnect(output, this.outputs[name])
    if (lane.discard) lane.discard()
    else factory.giveBack(stage.kind, lane)
  }

  // No fade is running, and no old lane is ringing out.
  get isStill () {
    return !this.outgoing.length && this.factory.context.currentTime >= this.fadeEndSec
  }

  // Returns the lane to the pool with no fade. Call it only while `isStill`, and with the input silent.
  clear () {
    if (!this.current) return
    this.factory.set(this.current.lane.fader.gain, 0)
    this.disconnectLane(this.current)
    this.current = null
  }
}
