// A seeded source of chance (Mulberry32), so that every run makes the same sounds.
function createRandom (seed) {
  let state = seed
  function unit () {
    state = (state + 0x6d2b79f5) | 0
    let mixed = Math.imul(state ^ (state >>> 15), state | 1)
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61)
    return (((mixed ^ (mixed >>> 14)) >>> 0) + 0.5) / 2 ** 32
  }
  const between = (low, high) => low + (high - low) * unit()
  const normal = () => Math.sqrt(-2 * Math.log(unit())) * Math.cos(2 * Math.PI * unit())
  const whole = (low, high) => Math.floor(between(low, high + 1))
  const exponential = mean => -mean * Math.log(unit())

  return {
    between,
    normal,
    whole,
    exponential,
    chance: probability => unit() < probability,
    pick: items => items[whole(0, items.length - 1)],
    // Every octave is as likely as any other.
    logBetween: (low, high) => low * (high / low) ** unit(),
    // `value`, give or take a share of it.
    near: (value, share) => value * Math.exp(share * normal()),
    // Many small and few large: the share above x falls as x to the power of -steepness.
    powerLaw: (low, high, steepness) => between(high ** -steepness, low ** -steepness) ** (-1 / steepness),
    // The times of independent events, `perSec` of them a second on average.
    times (perSec, lengthSec) {
      const timesSec = []
      for (let atSec = exponential(1 / perSec); atSec < lengthSec; atSec += exponential(1 / perSec)) timesSec.push(atSec)
      return timesSec
    },
    // A smooth function of time that wanders round 1, by `depth` in natural logs, and repeats after `lengthSec`.
    drift (turnsPerSec, depth, lengthSec) {
      const knots = Array.from({ length: Math.ceil(turnsPerSec * lengthSec) }, () => Math.exp(depth * Math.max(-2, Math.min(2, normal()))))
      return atSec => {
        const position = atSec / lengthSec * knots.length
        const index = Math.floor(position)
        const from = knots[index % knots.length]
        return from + (knots[(index + 1) % knots.length] - from) * (1 - Math.cos(Math.PI * (position - index))) / 2
      }
    }
  }
}

module.exports = { createRandom }
