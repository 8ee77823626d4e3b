// The small physical events that water and fire are made of. Each returns mono samples.
const { SAMPLE_RATE_HZ, addWrapped, bandPass, filter, generate } = require('./signal')

const TIME_CONSTANTS_HEARD = 7

// An air bubble rings at a pitch set by its radius (Minnaert: 3.26 kHz at 1 mm) and is damped faster the smaller it is.
// Its pitch climbs as it nears the surface, by `rise` of itself each time constant (after van den Doel, with small bubbles ringing longer).
function bubble (radiusMm, rise) {
  const hz = 3260 / radiusMm
  const dampingPerSec = 0.043 * hz + 0.0007 * hz ** 1.5
  const climb = Math.min(rise, (19000 / hz - 1) / TIME_CONSTANTS_HEARD)
  return generate(TIME_CONSTANTS_HEARD / dampingPerSec, atSec => {
    const age = dampingPerSec * atSec
    // The neck takes about a cycle to pinch off. Without that, each bubble would start with a click.
    const onset = 1 - Math.exp(-((atSec * hz * 1.2) ** 2))
    return onset * Math.exp(-age) * Math.sin(2 * Math.PI * hz * atSec * (1 + climb * age / 2))
  })
}

// A splash or a tearing fibre: noise round `hz` that starts at once and dies away.
function burst (random, { hz, q, decaySec }) {
  const lengthSec = TIME_CONSTANTS_HEARD * (decaySec + q / (Math.PI * hz))
  const evenLoudness = Math.sqrt(q * SAMPLE_RATE_HZ / (Math.PI * hz))
  return filter(generate(lengthSec, atSec => evenLoudness * random.between(-1, 1) * Math.exp(-atSec / decaySec)), [bandPass(hz, q)])
}

// A struck leaf or log: unevenly spaced modes from `hz` up, of which the higher die first.
function knock (random, { hz, decaySec, modeCount }) {
  const samples = generate(TIME_CONSTANTS_HEARD * decaySec, () => 0)
  for (let mode = 0, modeHz = hz; mode < modeCount && modeHz < 16000; mode++, modeHz *= random.between(1.2, 1.75)) {
    const ringSec = decaySec * (hz / modeHz) ** 0.7
    const ring = generate(TIME_CONSTANTS_HEARD * ringSec, atSec => Math.exp(-atSec / ringSec) * Math.sin(2 * Math.PI * modeHz * atSec))
    addWrapped(samples, ring, 0, random.between(-1, 1))
  }
  return samples
}

module.exports = { bubble, burst, knock }
