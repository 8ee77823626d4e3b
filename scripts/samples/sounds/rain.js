// Steady rain in a garden: single drops close by, a patter further off, and a wash from everywhere beyond.
const { bubble, burst, knock } = require('../studio/events')
const { createLayer, mix, noiseLayer, place, reverberate } = require('../studio/layer')
const { highPass, lowPass } = require('../studio/signal')

const splash = (random, decaySec) => burst(random, { hz: random.logBetween(7500, 14000), q: 1.2, decaySec })

// What a drop does to each surface, as `[samples, gain, delaySec]` parts.
const leaf = random => [
  [knock(random, { hz: random.logBetween(900, 3500), decaySec: random.logBetween(0.0005, 0.002), modeCount: 5 }), 0.4],
  [splash(random, random.logBetween(0.0004, 0.003)), 0.7]
]
const soil = random => [[burst(random, { hz: random.logBetween(350, 1800), q: 0.9, decaySec: 0.002 }), 0.35]]
const stone = random => [[splash(random, 0.0002), 1.6], [splash(random, 0.005), 0.25, 0.001]]
// The crater of a drop closes some milliseconds after the impact, and only sometimes traps air.
const puddle = random => [
  [splash(random, 0.0004), 0.7],
  [bubble(random.chance(0.85) ? random.logBetween(0.23, 0.45) : random.logBetween(0.6, 2), random.between(0.02, 0.1)), 0.4, random.between(0.008, 0.025)]
]
const SURFACES = [leaf, leaf, leaf, soil, soil, stone, stone, puddle]

function addDrop (layer, parts, { atSec, gain, pan }) {
  for (const [samples, share, delaySec = 0] of parts) place(layer, samples, { atSec: atSec + delaySec, gain: gain * share, pan })
}

// Drops that land evenly over the ring of ground between two distances.
function shower ({ random, lengthSec }, gustAt, { dropsPerSec, nearestM, furthestM }) {
  const layer = createLayer(lengthSec)
  for (const atSec of random.times(dropsPerSec, lengthSec)) {
    // Diameters fall off exponentially (Marshall and Palmer).
    const diameterMm = Math.min(3, 1 + random.exponential(0.45))
    const distanceM = Math.sqrt(random.between(nearestM ** 2, furthestM ** 2))
    addDrop(layer, random.pick(SURFACES)(random), { atSec, gain: gustAt(atSec) * diameterMm ** 1.5 / distanceM, pan: random.between(-1, 1) })
  }
  return layer
}

// Water gathers on a few branches and falls on the same spots, nearly in time.
function drips ({ random, lengthSec }) {
  const layer = createLayer(lengthSec)
  for (const [pan, everySec, hz] of [[-0.7, 0.83, 520], [-0.25, 1.9, 1250], [0.35, 1.27, 760], [0.75, 2.6, 1700]]) {
    for (let atSec = random.between(0, everySec); atSec < lengthSec; atSec += random.near(everySec, 0.35)) {
      const parts = [[knock(random, { hz: random.near(hz, 0.08), decaySec: 0.004, modeCount: 6 }), 0.7], [splash(random, 0.004), 0.35]]
      if (random.chance(0.25)) parts.push([bubble(random.logBetween(1.1, 2.6), 0.09), 0.4, 0.02])
      addDrop(layer, parts, { atSec, gain: random.between(0.3, 1), pan })
    }
  }
  return layer
}

function rain (take) {
  const { random, lengthSec } = take
  const gustAt = random.drift(0.3, 0.08, lengthSec)
  const near = shower(take, gustAt, { dropsPerSec: 130, nearestM: 0.45, furthestM: 3 })
  const patter = shower(take, gustAt, { dropsPerSec: 4500, nearestM: 3, furthestM: 10 })
  const wash = noiseLayer(take, { gainAt: gustAt, width: 0.7, filters: [highPass(450, 0.5), lowPass(1400, 0.4)] })
  const roofs = noiseLayer(take, { gainAt: random.drift(0.5, 0.12, lengthSec), width: 0.5, filters: [highPass(45), lowPass(110, 0.3)] })
  const drops = reverberate(mix([[near, -4], [patter, 0], [drips(take), -16]]), random, { decaySec: 0.5, wetDb: -6 })
  return mix([[drops, 0], [wash, -7], [roofs, -5.5]])
}

module.exports = { rain }
