import { SAMPLE_RATE_HZ } from '../constants'
import { QUANTUM_SEC, SCHEDULING_LEAD_SEC } from '../graph/fade'
import { BurstGauge } from './burst-gauge'
import { ClockWatchdog } from './clock-watchdog'

// The phone's core hangs at 1,024 unread graph edits, and drops parameter events past 1,024 (or 64 on one parameter).
// A step stops taking on work past this count, and its last piece of work adds at most as much again.
export const EDITS_PER_STEP = 500
export const BUSY_INTERVAL_MS = 8
// Two seconds apart, which leaves the system time to restart its audio server.
const MOST_REOPENINGS = 5

// Runs the output, and decides when the graph may be touched: only while the context runs,
// and only once the audio thread has read the last step's edits. Its ticks come from the audio thread.
export class Scheduler {
  output = null
  hasOutputRun = false
  isAwake = false
  editedAtSec = -Infinity
  heldSec = null

  // `step(context)` gives { edited, intervalMs }, with no interval once there is nothing left to play.
  // `onOutputLost()` comes just before a context is given up, and `mayReopen()` says whether to open another.
  // `onStopped(error)` means that there will be no sound until the next `start`.
  constructor ({ openOutput, isRealTime }, { step, onOutputLost, mayReopen, onStopped }) {
    Object.assign(this, { openOutput, step, onOutputLost, mayReopen, onStopped })
    if (!isRealTime) return
    this.bursts = new BurstGauge()
    this.watchdog = new ClockWatchdog(() => this.nowSec, () => this.reopen(new Error('The audio clock has stopped')))
  }

  get nowSec () {
    return this.output?.context.currentTime ?? 0
  }

  // The clock moves while JavaScript runs. This reading holds for the whole turn,
  // so that tracks that are paused or skipped together stay on the same sample.
  get turnSec () {
    if (this.heldSec === null) Promise.resolve().then(() => { this.heldSec = null })
    return (this.heldSec ??= this.nowSec)
  }

  // How far ahead an event must be booked for the audio thread to get it in time.
  get leadSec () {
    return SCHEDULING_LEAD_SEC + (this.bursts?.burstSec ?? 0)
  }

  // Also when already awake, since the system may have stopped the context, as it does for a call.
  start () {
    const { onStopped } = this
    this.output ??= this.openOutput({ sampleRate: SAMPLE_RATE_HZ, onTick: () => this.onTick(), onStopped })
    const ifLatest = settle => outcome => {
      if (this.starting !== starting) return
      this.starting = null
      settle(outcome)
    }
    // Each call asks anew: a browser leaves a request waiting for ever if no gesture came with it.
    const starting = this.starting = this.output.resume()
      .then(ifLatest(() => this.onResumed()), ifLatest(error => this.onRefused(error)))
  }

  onResumed () {
    this.isAwake = this.hasOutputRun = true
    this.watchdog?.start()
    this.soon()
  }

  onRefused (error) {
    // Its stream may have died during a pause, and then only a new context will play.
    if (this.hasOutputRun) return this.reopen(error)
    this.dropOutput()
    // While the watchdog is reopening the output, it will try again.
    if (!this.watchdog?.stallsInARow) this.giveUp(error)
  }

  reopen (error) {
    const mayGoOn = this.mayReopen() && !(this.watchdog?.stallsInARow > MOST_REOPENINGS)
    // A new context that is slow to open is waited for, as the next would be no quicker.
    if (mayGoOn && this.starting && !this.hasOutputRun) return
    this.dropOutput()
    if (mayGoOn) this.start()
    else this.giveUp(error)
  }

  giveUp (error) {
    this.watchdog?.stop()
    this.onStopped(error)
  }

  dropOutput () {
    if (!this.output) return
    this.onOutputLost()
    // A context that the system has closed refuses to be closed again.
    this.stopping = Promise.allSettled([this.output.close()])
    this.output = this.starting = this.intervalMs = this.heldSec = null
    this.isAwake = this.hasOutputRun = false
    this.editedAtSec = -Infinity
  }

  // Calls made together share one step.
  soon () {
    if (!this.isAwake) return
    this.pendingTick ??= Promise.resolve().then(() => {
      this.pendingTick = null
      this.tick()
    })
  }

  onTick () {
    this.bursts?.noteTick({ isQuick: this.isAwake && this.intervalMs === BUSY_INTERVAL_MS })
    this.tick()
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
    this.watchdog?.stop()
    this.stopping = this.output.suspend()
  }

  tickEvery (intervalMs) {
    if (intervalMs !== this.intervalMs) this.output.setTickInterval(intervalMs)
    this.intervalMs = intervalMs
  }

  async close () {
    this.watchdog?.stop()
    this.dropOutput()
    await this.stopping
  }
}
