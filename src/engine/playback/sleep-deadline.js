// The two clocks are read a burst or two apart, which is no reason to move the fade.
const TOLERANCE_SEC = 0.3

// Puts a deadline, { endsAtMs, fadeSec } on the wall clock, on the audio clock as { endSec, fadeSec }.
// The audio clock stands still while the device sleeps, so a fade that is `booked` already is brought forward
// when it has fallen behind. It is never put back, as the level would rise.
export function sleepFadeFor ({ endsAtMs, fadeSec }, booked, nowSec) {
  const endSec = nowSec + (endsAtMs - Date.now()) / 1000
  return booked && booked.endSec <= endSec + TOLERANCE_SEC ? booked : { endSec, fadeSec }
}
