// The most of a track that is skipped to bring it back in time with the others.
export const LONGEST_CATCH_UP_SEC = 10

// Keeps tracks in time when they run out of samples, because the disk or JavaScript stood still.
// While others play on, they rejoin where they would have been. If nothing plays on, or too much would be missed,
// they go back to the moment at which the first of them ran out, and start again together.
export function recoverFromUnderruns (players, nowSec) {
  const started = players.filter(player => player.isFollowingVoice)
  const starved = started.filter(({ voice }) => nowSec >= voice.underrunSec)
  const firstSec = Math.min(...starved.map(({ voice }) => voice.underrunSec))
  const canCatchUp = starved.length < started.length && nowSec < firstSec + LONGEST_CATCH_UP_SEC
  for (const player of starved) {
    if (canCatchUp) player.catchUp()
    else player.moveTo(player.placeAt(firstSec))
  }
}
