import { SAMPLE_RATE_HZ } from '../constants'

// Android's, over Bluetooth. A longer gap is a stall of JavaScript, and following it would make drags lag.
const LONGEST_BURST_SEC = 2048 / SAMPLE_RATE_HZ
const GAPS_KEPT = 32
// Any fewer may all lie within one burst.
const GAPS_NEEDED = 6

// A sound card takes its samples in bursts: the audio clock stands still and then leaps, whatever JavaScript is
// in the middle of. Quick ticks then arrive in clumps, and the longest gap between two tells how far it leaps.
export class BurstGauge {
  gapsSec = []
  lastTickMs = null

  get burstSec () {
    if (this.gapsSec.length < GAPS_NEEDED) return LONGEST_BURST_SEC
    return Math.min(LONGEST_BURST_SEC, Math.max(0, ...this.gapsSec))
  }

  noteTick ({ isQuick }) {
    const nowMs = Date.now()
    if (isQuick && this.lastTickMs !== null) this.gapsSec.push((nowMs - this.lastTickMs) / 1000)
    if (this.gapsSec.length > GAPS_KEPT) this.gapsSec.shift()
    this.lastTickMs = isQuick ? nowMs : null
  }
}
