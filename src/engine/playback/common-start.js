// Tracks that are cued together wait for each other, but not for ever for one slow file.
const LONGEST_WAIT_SEC = 1.5

// Decides when the players that are cued, by play or a seek, have waited long enough for one another.
export class CommonStart {
  cuedAtSec = new Map()
  mostReady = 0
  waitingSinceSec = 0

  // `ready` are those of `cued` that could start now. Gives 'together', 'overdue' or 'waiting'.
  judge (cued, ready, nowSec) {
    this.cuedAtSec = new Map(cued.map(player => [player, this.cuedAtSec.get(player) ?? nowSec]))
    // On a slow disk they become ready one by one, and each renews the wait.
    if (ready.length > this.mostReady) this.waitingSinceSec = nowSec
    this.mostReady = ready.length && Math.max(ready.length, this.mostReady)
    if (!ready.length) return 'waiting'

    // One that was stuck long before these were cued does not hold them up.
    const stuckBeforeSec = Math.min(...ready.map(player => this.cuedAtSec.get(player))) - LONGEST_WAIT_SEC
    if (cued.filter(player => this.cuedAtSec.get(player) > stuckBeforeSec).length === ready.length) return 'together'
    return nowSec >= this.waitingSinceSec + LONGEST_WAIT_SEC ? 'overdue' : 'waiting'
  }
}
