// A brook is nearly all bubbles: water folds over a stone, traps a pocket of air, and the pocket breaks up.
const { bubble, burst } = require('../studio/events')
const { createLayer, mix, place, reverberate, shape } = require('../studio/layer')
const { highPass, lowPass } = require('../studio/signal')

// Each stone traps pockets of its own size at its own pace, which gives the brook its separate voices.
const STONES = [
  { pan: -0.75, radiusMm: 2.2, pocketsPerSec: 14, gain: 0.7 },
  { pan: -0.45, radiusMm: 5.6, pocketsPerSec: 5, gain: 0.6 },
  { pan: -0.2, radiusMm: 1.1, pocketsPerSec: 22, gain: 1 },
  { pan: 0.05, radiusMm: 3.3, pocketsPerSec: 9, gain: 0.85 },
  { pan: 0.25, radiusMm: 7.4, pocketsPerSec: 2, gain: 0.35 },
  { pan: 0.45, radiusMm: 1.5, pocketsPerSec: 17, gain: 0.95 },
  { pan: 0.7, radiusMm: 4.3, pocketsPerSec: 6.5, gain: 0.6 },
  { pan: 0.15, radiusMm: 0.52, pocketsPerSec: 26, gain: 1.35 }
]
const SMALLEST_MM = 0.22

function addBubble (layer, random, { radiusMm, gain, ...where }) {
  // A bubble born near the surface is both louder and quicker to climb.
  const shallowness = random.between(0, 1)
  const rise = 0.005 + 0.075 * shallowness ** 2 * random.between(0.3, 1)
  place(layer, bubble(radiusMm, rise), { ...where, gain: gain * radiusMm ** 0.15 * (0.12 + shallowness ** 2.5) })
}

function addPocket (layer, random, stone, { atSec, gain, radiusMm }) {
  const pan = stone.pan + 0.08 * random.normal()
  const stepRatio = random.between(0.8, 1.08)
  for (let piece = 0, count = random.whole(1, 4), delaySec = 0; piece < count; piece++, delaySec += random.between(0.008, 0.05)) {
    addBubble(layer, random, { atSec: atSec + delaySec, pan, gain: gain * 0.8 ** piece, radiusMm: random.near(radiusMm * stepRatio ** piece, 0.12) })
  }
  for (let shard = random.whole(2, 12); shard > 0; shard--) {
    addBubble(layer, random, { atSec: atSec + random.exponential(0.03), pan, gain: gain * 0.6, radiusMm: random.powerLaw(SMALLEST_MM, radiusMm, 0.3) })
  }
}

function babble ({ random, lengthSec }) {
  const layer = createLayer(lengthSec)
  for (const stone of STONES) {
    const surgeAt = random.drift(1.4, 0.25, lengthSec)
    const swellAt = random.drift(0.5, 0.12, lengthSec)
    // Eddies leave a stone almost regularly.
    for (let atSec = random.between(0, 0.1); atSec < lengthSec; atSec += random.near(1 / stone.pocketsPerSec, 0.5) / surgeAt(atSec)) {
      addPocket(layer, random, stone, { atSec, gain: random.near(stone.gain, 0.3) * surgeAt(atSec), radiusMm: random.near(stone.radiusMm, 0.2) * swellAt(atSec) })
    }
  }
  return layer
}

// Thrown drops land with a tick, and some leave a tiny bubble.
function spray ({ random, lengthSec }) {
  const layer = createLayer(lengthSec)
  for (const splashSec of random.times(25, lengthSec)) {
    const { pan } = random.pick(STONES)
    const size = random.powerLaw(1, 6, 1.7)
    for (let drop = random.whole(3, 14); drop > 0; drop--) {
      const where = { atSec: splashSec + random.exponential(0.04), pan: pan + 0.15 * random.normal(), gain: size * random.between(0, 1) ** 2 }
      place(layer, burst(random, { hz: random.logBetween(4500, 11000), q: 1.5, decaySec: random.logBetween(0.0002, 0.0015) }), where)
      if (random.chance(0.5)) place(layer, bubble(random.logBetween(0.28, 0.8), 0.04), where)
    }
  }
  return layer
}

// Up and down stream the bubbles are too many to tell apart.
function rush ({ random, lengthSec }) {
  const layer = createLayer(lengthSec)
  const flowAt = random.drift(3, 0.15, lengthSec)
  for (const atSec of random.times(3200, lengthSec)) {
    addBubble(layer, random, { atSec, pan: random.between(-1, 1), gain: flowAt(atSec), radiusMm: random.powerLaw(0.25, 8, 0.6) })
  }
  return shape(layer, [lowPass(11000, 0.6)])
}

function stream (take) {
  const water = mix([[babble(take), 0], [spray(take), -9], [rush(take), -4.5]])
  return shape(reverberate(water, take.random, { decaySec: 0.25, wetDb: -8 }), [highPass(280), highPass(200)])
}

module.exports = { stream }
