// Several checks rather than one long one, so that a stall of JavaScript is not taken for a stopped clock,
// and so that news of a call or of unplugged headphones gets here first.
const CHECK_INTERVAL_MS = 500
const STILL_CHECKS = 4

// Notices an audio clock that has stopped, as it does without a word when Android loses the stream.
// That ends the ticks too, so this needs a timer. Android runs timers in the background while the mix plays,
// because the app then holds its keep-alive task.
export class ClockWatchdog {
  timer = null
  stallsInARow = 0

  constructor (readClockSec, onStall) {
    Object.assign(this, { readClockSec, onStall })
  }

  start () {
    let lastSec = this.readClockSec()
    let stillChecks = 0
    this.timer ??= setInterval(() => {
      const nowSec = this.readClockSec()
      stillChecks = nowSec > lastSec ? 0 : stillChecks + 1
      lastSec = nowSec
      this.stallsInARow = Math.floor(stillChecks / STILL_CHECKS)
      if (stillChecks && stillChecks % STILL_CHECKS === 0) this.onStall()
    }, CHECK_INTERVAL_MS)
  }

  stop () {
    clearInterval(this.timer)
    this.timer = null
    this.stallsInARow = 0
  }
}
