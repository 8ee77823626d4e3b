import { COLUMNS_HZ, dbOf, powerOf, sumOf } from './columns'

export const READING_INTERVAL_SEC = 0.08

// A reading this far under the average is a pause, as between words.
const PAUSE_SHARE = powerOf(-16)
const SILENT_POWER = powerOf(-110)
// The weight of a reading once a pause has gone on too long: the average then sinks by 15 dB a second.
const SINKING_WEIGHT = 0.25
const PEAK_FALL_DB = 3 * READING_INTERVAL_SEC

// The power in each column over about the last `averageSec` of sound, without pauses of up to `longestPauseSec`.
export class AverageSpectrum {
  powers = COLUMNS_HZ.map(() => 0)
  // The highest column of late. It falls slowly, so that a scale set by it holds still.
  peakDb = dbOf(SILENT_POWER)
  // How much sound the average rests on.
  heardSec = 0
  pausedSec = 0

  constructor ({ averageSec, longestPauseSec }) {
    Object.assign(this, { averageSec, longestPauseSec })
  }

  add (powers) {
    const weight = this.weigh(sumOf(powers))
    if (!weight) return
    this.powers = this.powers.map((power, column) => power + weight * (powers[column] - power))
    this.peakDb = Math.max(this.peakDb - PEAK_FALL_DB, dbOf(Math.max(SILENT_POWER, ...this.powers)))
  }

  weigh (power) {
    if (power < Math.max(SILENT_POWER, PAUSE_SHARE * sumOf(this.powers))) {
      this.pausedSec += READING_INTERVAL_SEC
      if (this.pausedSec <= this.longestPauseSec) return 0
      this.heardSec *= 1 - SINKING_WEIGHT
      return SINKING_WEIGHT
    }
    this.pausedSec = 0
    this.heardSec = Math.min(this.heardSec + READING_INTERVAL_SEC, this.averageSec)
    // A plain mean at first, so that the start is not taken for silence.
    return READING_INTERVAL_SEC / this.heardSec
  }
}
