import { trackGain } from '../track-fields'
import { AverageSpectrum } from './average-spectrum'
import { FLAT_BANDS } from './bands'
import { COLUMNS_HZ, columnPowers, dbOf } from './columns'
import { coveredBands } from './covering'
import { responseAt } from './design'

// Alone, a spectrum follows the sound. In a comparison it has to hold still under speech.
const ALONE = { averageSec: 0.6, longestPauseSec: 0 }
const COVERING = { averageSec: 10, longestPauseSec: 4 }
const COVERED = { averageSec: 10, longestPauseSec: 30 }
const LEAST_HEARD_SEC = 2

const responseOf = responseAt(COLUMNS_HZ)

// One track's sound is measured before its equaliser. The response and the gain are known exactly, so what is heard
// is worked out from them, and answers to a change at once however long the average.
class TrackSpectrum {
  constructor (averaging) {
    this.average = new AverageSpectrum(averaging)
  }

  follow (track) {
    const bandsDb = track.eqBypassed ? FLAT_BANDS : track.eq
    if (bandsDb !== this.bandsDb) Object.assign(this, { bandsDb, responseDb: responseOf(bandsDb) })
    this.gainDb = 2 * dbOf(trackGain(track))
    this.isMono = track.mode === 'spatial'
  }

  // The mean power of two channels is that of their middle plus that of their side, which a fold to mono drops.
  hear (midDb, sideDb) {
    const mid = columnPowers(midDb)
    this.average.add(this.isMono ? mid : columnPowers(sideDb).map((side, column) => side + mid[column]))
  }

  levels (gainDb = this.gainDb) {
    const beforeDb = this.average.powers.map(power => dbOf(power) + gainDb)
    const afterDb = beforeDb.map((db, column) => db + this.responseDb[column])
    return { beforeDb, afterDb, peakDb: this.average.peakDb + gainDb }
  }
}

// What an equaliser does to its `own` track and, when comparing, to one `other`.
// Give each its track with `follow` and the readings of its meter with `hear`.
export class SpectrumAnalysis {
  covered = null

  constructor ({ isComparing }) {
    this.own = new TrackSpectrum(isComparing ? COVERING : ALONE)
    this.other = isComparing ? new TrackSpectrum(COVERED) : null
  }

  // Gives the level in each column of `beforeDb` and `afterDb`, and `peakDb`, a steady top for their scale.
  // A comparison counts volume and distance, and adds `otherDb` and the bands `covered`: null until enough is heard.
  read () {
    const { own, other } = this
    if (!other) return own.levels(0)
    const { beforeDb, afterDb, peakDb } = own.levels()
    const { afterDb: otherDb, peakDb: otherPeakDb } = other.levels()
    const isKnown = other.average.heardSec >= LEAST_HEARD_SEC
    this.covered = isKnown ? coveredBands(afterDb, otherDb, this.covered ?? []) : null
    return { beforeDb, afterDb, otherDb, peakDb: Math.max(peakDb, otherPeakDb), covered: this.covered }
  }
}
