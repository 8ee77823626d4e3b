// A wood fire: flames that flutter, steam that hisses, and cells of sap that burst, singly and in runs.
const { burst, knock } = require('../studio/events')
const { createLayer, mix, noiseLayer, place, reverberate } = require('../studio/layer')
const { bandPass, highPass, lowPass } = require('../studio/signal')

const spotIn = random => random.between(-0.55, 0.55)
const tick = (random, hz) => burst(random, { hz: Math.min(14000, hz), q: random.between(0.7, 2.5), decaySec: random.logBetween(0.00008, 0.0007) })

// Flames shed puffs several times a second. The strongest tear, which is heard higher up.
function flames (take, heatAt) {
  const { random, lengthSec } = take
  const puffAt = random.drift(9, 0.33, lengthSec)
  const flareAt = random.drift(1.1, 0.1, lengthSec)
  const gainAt = atSec => heatAt(atSec) * flareAt(atSec) * puffAt(atSec)
  const roar = noiseLayer(take, { gainAt, width: 0.25, filters: [highPass(45), lowPass(125, 0.9)] })
  const lapping = noiseLayer(take, { gainAt: atSec => gainAt(atSec) ** 1.4, width: 0.4, filters: [highPass(150), lowPass(450, 0.4)] })
  return mix([[roar, 0], [lapping, -16]])
}

// Each jet of steam has its own pitch, sputters, and comes and goes.
function steam (take, heatAt) {
  const { random, lengthSec } = take
  return mix([[2600, -14], [8000, -3], [11500, 0]].map(([hz, levelDb]) => {
    const pressureAt = random.drift(0.7, 0.22, lengthSec)
    const sputterAt = random.drift(70, 0.3, lengthSec)
    const gainAt = atSec => heatAt(atSec) * pressureAt(atSec) * sputterAt(atSec)
    return [noiseLayer(take, { gainAt, width: 0.4, filters: [bandPass(hz, 1.6)] }), levelDb]
  }))
}

function sizzle ({ random, lengthSec }, heatAt) {
  const layer = createLayer(lengthSec)
  const boilAt = random.drift(7, 0.25, lengthSec)
  for (const atSec of random.times(520, lengthSec)) {
    place(layer, tick(random, random.logBetween(6000, 14000)), { atSec, pan: spotIn(random), gain: heatAt(atSec) * boilAt(atSec) * random.powerLaw(1, 8, 2) })
  }
  return layer
}

// One fibre giving way loads the next, so cracks come in runs whose sizes follow a power law.
function addRun (layer, random, { atSec, pan, gain, count }) {
  const hz = random.logBetween(2500, 12000)
  const gapSec = random.logBetween(0.004, 0.05)
  for (let crack = 0, delaySec = 0; crack < count; crack++, delaySec += random.exponential(gapSec)) {
    place(layer, tick(random, random.near(hz, 0.3)), { atSec: atSec + delaySec, pan, gain: gain * random.powerLaw(0.15, 1, 0.8) })
  }
}

function crackles ({ random, lengthSec }, heatAt) {
  const layer = createLayer(lengthSec)
  for (const atSec of random.times(11, lengthSec)) {
    if (!random.chance(heatAt(atSec) ** 3 / 2)) continue
    addRun(layer, random, { atSec, pan: spotIn(random), gain: random.powerLaw(1, 5, 1.2), count: Math.floor(random.powerLaw(1, 20, 0.8)) })
  }
  return layer
}

// A pocket of sap bursts: a snap, the log's hollow ring, a puff of steam, and then the splinters land.
function pops ({ random, lengthSec }) {
  const layer = createLayer(lengthSec)
  for (const atSec of random.times(0.7, lengthSec)) {
    const pan = spotIn(random)
    const gain = random.powerLaw(1, 3.5, 1.2)
    place(layer, burst(random, { hz: random.logBetween(3000, 8000), q: 0.6, decaySec: random.logBetween(0.0004, 0.0015) }), { atSec, pan, gain })
    place(layer, knock(random, { hz: random.logBetween(550, 1900), decaySec: random.logBetween(0.0015, 0.005), modeCount: 6 }), { atSec, pan, gain: 0.2 * gain })
    place(layer, burst(random, { hz: 7000, q: 1, decaySec: random.logBetween(0.004, 0.03) }), { atSec, pan, gain: 0.06 * gain })
    addRun(layer, random, { atSec: atSec + random.between(0.02, 0.2), pan, gain: 0.3 * gain, count: random.whole(0, 6) })
  }
  return layer
}

function campfire (take) {
  const heatAt = take.random.drift(0.25, 0.09, take.lengthSec)
  const wood = mix([[sizzle(take, heatAt), 0], [crackles(take, heatAt), -3], [pops(take), -6.5]])
  return mix([[flames(take, heatAt), 1], [steam(take, heatAt), -2.5], [reverberate(wood, take.random, { decaySec: 0.4, wetDb: -13 }), 0]])
}

module.exports = { campfire }
