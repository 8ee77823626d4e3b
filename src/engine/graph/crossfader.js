import { FADE_SEC, QUANTUM_SEC, SCHEDULING_LEAD_SEC, fade } from './fade'

const sameLane = (a, b) => a.kind === b.kind && String(a.tuning) === String(b.tuning)

// A stage whose sound changes without a click. Its input runs through a lane: a gate, then whatever the stage builds.
// To change, it tunes a spare lane and crossfades the two gates. Because the gates come first, a new lane's
// filters start from silence and the old lane's ring out, so that neither needs warming or flushing.
//
// A stage is { kind, build, tuning, gain, ringSec }. Lanes of one kind are alike but for their tuning, and are reused.
// `build` gives { gate, outlets, tune }, and each outlet feeds the stage's output of the same name.
export class Crossfader {
  current = null
  ringing = []
  freeAtSec = 0

  constructor (factory, input, outputs, fadeSec = FADE_SEC) {
    Object.assign(this, { factory, input, outputs, fadeSec })
  }

  // Moves towards `stage`, and says whether it needs calling again soon. One fade runs at a time; the newest stage waits.
  follow (stage, { silent }) {
    const nowSec = this.factory.context.currentTime
    while (this.ringing[0]?.untilSec <= nowSec) this.release(this.ringing.shift())

    const { current } = this
    const arrived = current && sameLane(current.stage, stage) && current.stage.gain === stage.gain
    if (arrived) return this.ringing.length > 0
    if (!current || (silent && nowSec >= this.freeAtSec)) this.jumpTo(stage)
    // A fade is booked just before the last one ends, so that a drag is followed without a pause.
    else if (nowSec + 2 * SCHEDULING_LEAD_SEC >= this.freeAtSec) this.fadeTo(stage)
    return true
  }

  jumpTo (stage) {
    if (this.current) {
      this.factory.set(this.current.lane.gate.gain, 0)
      this.ringOut(this.factory.context.currentTime)
    }
    this.current = this.engage(stage)
    this.factory.set(this.current.lane.gate.gain, stage.gain)
  }

  fadeTo (stage) {
    const { factory, current } = this
    const next = sameLane(current.stage, stage) ? { lane: current.lane, stage } : this.engage(stage)
    // Only now, as building a lane can take longer than the lead.
    const atSec = Math.max(factory.context.currentTime + SCHEDULING_LEAD_SEC, this.freeAtSec)
    const fadeGate = ({ lane }, from, to) => fade(factory, lane.gate, { from, to, atSec, lengthSec: this.fadeSec })

    if (next.lane === current.lane) {
      this.freeAtSec = fadeGate(next, current.stage.gain, stage.gain)
    } else {
      this.freeAtSec = Math.max(fadeGate(next, 0, stage.gain), fadeGate(current, current.stage.gain, 0))
      this.ringOut(this.freeAtSec)
    }
    this.current = next
  }

  ringOut (closedAtSec) {
    const { lane, stage } = this.current
    this.ringing.push({ lane, stage, untilSec: closedAtSec + QUANTUM_SEC + (stage.ringSec ?? 0) })
  }

  engage (stage) {
    const { factory } = this
    const lane = factory.borrow(stage.kind, stage.build)
    lane.tune?.(stage.tuning)
    factory.chain(this.input, lane.gate)
    for (const [name, outlet] of Object.entries(lane.outlets)) factory.chain(outlet, this.outputs[name])
    return { lane, stage }
  }

  release ({ lane, stage }) {
    const { factory } = this
    factory.disconnect(this.input, lane.gate)
    for (const [name, outlet] of Object.entries(lane.outlets)) factory.disconnect(outlet, this.outputs[name])
    if (lane.discard) lane.discard()
    else factory.giveBack(stage.kind, lane)
  }

  get isStill () {
    return !this.ringing.length && this.factory.context.currentTime >= this.freeAtSec
  }

  // Only while still, and once nothing sounds.
  clear () {
    if (!this.current) return
    this.factory.set(this.current.lane.gate.gain, 0)
    this.release(this.current)
    this.current = null
  }
}
