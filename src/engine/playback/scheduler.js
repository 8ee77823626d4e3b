import { SAMPLE_RATE_HZ } from '../constants'
import { QUANTUM_SEC } from '../graph/fade'

// The phone's core hangs at 1,024 unread graph edits, and drops parameter events past 1,024 (or 64 on one parameter).
// A step stops taking on work past this count, and its last piece of work adds at most as much again.
export const EDITS_PER_STEP = 500
export const BUSY_INTERVAL_MS = 8

// Runs the output, and decides when the graph may be touched: only while the context runs,
// and only once the audio thread has read the last step's edits. No JavaScript timer is involved.
export class Scheduler {
  output = null
  isAwake = false
  editedAtSec = -Infinity

  // `step` gives { edited, intervalMs }, with no interval once there is nothing left to play.
  constructor (openOutput, { step, onStopped }) {
    Object.assign(this, { openOutput, step, onStopped })
  }

  get nowSec () {
    return this.output?.context.currentTime ?? 0
  }

  // Also when already awake, since the system may have stopped the context, as it does for a call.
  start () {
    this.output ??= this.openOutput({ sampleRate: SAMPLE_RATE_HZ, onTick: () => this.tick(), onStopped: this.onStopped })
    // Each call asks anew: a browser leaves a request waiting for ever if no gesture came with it.
    const starting = this.starting = this.output.resume().finally(() => {
      if (this.starting === starting) this.starting = null
    }).then(() => {
      this.isAwake = !this.isClosed
      this.soon()
    }, this.onStopped)
  }

  // Calls made together share one step.
  soon () {
    if (!this.isAwake) return
    this.pendingTick ??= Promise.resolve().then(() => {
      this.pendingTick = null
      this.tick()
    })
  }

  tick () {
    if (!this.isAwake) return
    // The quantum under way may have begun before the edits, so only the one after it is sure to have read them.
    if (this.nowSec < this.editedAtSec + 1.5 * QUANTUM_SEC) return this.tickEvery(BUSY_INTERVAL_MS)

    const { edited, intervalMs } = this.step(this.output.context)
    if (edited) this.editedAtSec = this.nowSec
    if (intervalMs) return this.tickEvery(intervalMs)
    if (this.starting) return
    this.isAwake = false
    this.stopping = this.output.suspend()
  }

  tickEvery (intervalMs) {
    if (intervalMs !== this.intervalMs) this.output.setTickInterval(intervalMs)
    this.intervalMs = intervalMs
  }

  async close () {
    this.isClosed = true
    this.isAwake = false
    await this.output?.close()
  }
}
