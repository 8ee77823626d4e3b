import { FADE_SEC, QUANTUM_SEC, SCHEDULING_LEAD_SEC, fade } from './fade'

const sameLane = (a, b) => a.kind === b.kind && String(a.tuning) === String(b.tuning)

// A stage whose sound changes without a click. Its input runs through a lane: a gate, then whatever the route builds.
// To change, it tunes a spare lane and crossfades the two gates. Because the gates come first, a new lane's
// filters start from silence and the old lane's ring out, so that neither needs warming or flushing.
//
// A route is { kind, build, tuning, gain, ringSec }. Lanes of one kind are alike but for their tuning, and are reused.
// `build` gives { gate, outlets, tune }, and each outlet feeds the stage's output of the same name.
export class Crossfader {
  current = null
  ringing = []
  freeAtSec = 0

  constructor (workshop, input, outputs, fadeSec = FADE_SEC) {
    Object.assign(this, { workshop, input, outputs, fadeSec })
  }

  // Moves towards `route`, and says whether it needs calling again soon. One fade runs at a time; the newest route waits.
  follow (route, { silent }) {
    const nowSec = this.workshop.context.currentTime
    while (this.ringing[0]?.untilSec <= nowSec) this.release(this.ringing.shift())

    const { current } = this
    const arrived = current && sameLane(current.route, route) && current.route.gain === route.gain
    if (arrived) return this.ringing.length > 0
    if (!current || (silent && nowSec >= this.freeAtSec)) this.jumpTo(route)
    // A fade is booked just before the last one ends, so that a drag is followed without a pause.
    else if (nowSec + 2 * SCHEDULING_LEAD_SEC >= this.freeAtSec) this.fadeTo(route)
    return true
  }

  jumpTo (route) {
    if (this.current) {
      this.workshop.set(this.current.lane.gate.gain, 0)
      this.ringOut(this.workshop.context.currentTime)
    }
    this.current = this.engage(route)
    this.workshop.set(this.current.lane.gate.gain, route.gain)
  }

  fadeTo (route) {
    const { workshop, current } = this
    const next = sameLane(current.route, route) ? { lane: current.lane, route } : this.engage(route)
    // Only now, as building a lane can take longer than the lead.
    const atSec = Math.max(workshop.context.currentTime + SCHEDULING_LEAD_SEC, this.freeAtSec)
    const fadeGate = ({ lane }, from, to) => fade(workshop, lane.gate, { from, to, atSec, lengthSec: this.fadeSec })

    if (next.lane === current.lane) {
      this.freeAtSec = fadeGate(next, current.route.gain, route.gain)
    } else {
      this.freeAtSec = Math.max(fadeGate(next, 0, route.gain), fadeGate(current, current.route.gain, 0))
      this.ringOut(this.freeAtSec)
    }
    this.current = next
  }

  ringOut (closedAtSec) {
    const { lane, route } = this.current
    this.ringing.push({ lane, route, untilSec: closedAtSec + QUANTUM_SEC + (route.ringSec ?? 0) })
  }

  engage (route) {
    const { workshop } = this
    const lane = workshop.borrow(route.kind, route.build)
    lane.tune?.(route.tuning)
    workshop.chain(this.input, lane.gate)
    for (const [name, outlet] of Object.entries(lane.outlets)) workshop.chain(outlet, this.outputs[name])
    return { lane, route }
  }

  release ({ lane, route }) {
    const { workshop } = this
    workshop.cut(this.input, lane.gate)
    for (const [name, outlet] of Object.entries(lane.outlets)) workshop.cut(outlet, this.outputs[name])
    if (lane.discard) lane.discard()
    else workshop.giveBack(route.kind, lane)
  }

  get isStill () {
    return !this.ringing.length && this.workshop.context.currentTime >= this.freeAtSec
  }

  // Only while still, and once nothing sounds.
  clear () {
    if (!this.current) return
    this.workshop.set(this.current.lane.gate.gain, 0)
    this.release(this.current)
    this.current = null
  }
}
