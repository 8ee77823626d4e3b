// A wood in the morning: a few birds close by, more further in, and a little air in the leaves.
const { knock } = require('../studio/events')
const { createLayer, mix, noiseLayer, place, reverberate } = require('../studio/layer')
const { SAMPLE_RATE_HZ, filter, highPass, lowPass } = require('../studio/signal')
const { blackbird, chaffinch, chiffchaff, greatTit, robin, songThrush, woodPigeon, wren } = require('./species')
const { sing } = require('./syrinx')

const DECAY_SEC = 1.4
const NEAR = [
  { species: blackbird, pan: -0.35, distanceM: 10, restSec: 6.5, firstSec: 0.2 },
  { species: robin, pan: 0.55, distanceM: 15, restSec: 10, firstSec: 2.8 },
  { species: chaffinch, pan: 0.15, distanceM: 17, restSec: 16, firstSec: 5.5 },
  { species: wren, pan: -0.65, distanceM: 19, restSec: 22, firstSec: 12.5 }
]
const FURTHER = [
  { species: songThrush, pan: 0.7, distanceM: 28, restSec: 7, firstSec: 4 },
  { species: greatTit, pan: -0.75, distanceM: 36, restSec: 11, firstSec: 9 },
  { species: chiffchaff, pan: -0.2, distanceM: 45, restSec: 13, firstSec: 1 },
  { species: woodPigeon, pan: 0.3, distanceM: 80, restSec: 26, firstSec: 14 }
]
const CHORUS = [blackbird, robin, songThrush, chaffinch, blackbird, robin].map((species, index) =>
  ({ species, pan: index * 0.36 - 0.9, distanceM: 70 + 6 * index, restSec: 4, firstSec: index * 0.7 }))

function flock ({ random, lengthSec }, singers, wetDb) {
  const layer = createLayer(lengthSec)
  for (const { species, pan, distanceM, restSec, firstSec } of singers) {
    // Air and leaves take the treble off a distant bird.
    const foliage = [lowPass(42000 / distanceM ** 0.45, 0.5)]
    for (let atSec = firstSec; ;) {
      const song = filter(sing(random, species(random)), foliage)
      const songSec = song.length / SAMPLE_RATE_HZ
      // A bird must not still be singing when the loop brings its first song round again.
      if (atSec + songSec + 1 > lengthSec + firstSec) break
      place(layer, song, { atSec, pan: pan + 0.05 * random.normal(), gain: random.near(1 / distanceM, 0.25) })
      atSec += songSec + restSec * random.between(0.5, 1.5)
    }
  }
  return reverberate(layer, random, { decaySec: DECAY_SEC, wetDb })
}

// A woodpecker's roll speeds up and fades. The trunk rings the same at every blow.
function drumming ({ random, lengthSec }) {
  const layer = createLayer(lengthSec)
  const blow = filter(knock(random, { hz: 720, decaySec: 0.005, modeCount: 4 }), [lowPass(2200)])
  for (let rollSec = 9; rollSec < lengthSec; rollSec += random.between(20, 35)) {
    for (let index = 0, count = random.whole(12, 17); index < count; index++) {
      place(layer, blow, { atSec: rollSec + index * (0.058 - 0.0006 * index), pan: 0.6, gain: random.near(1 - 0.045 * index, 0.1) })
    }
  }
  return reverberate(layer, random, { decaySec: DECAY_SEC, wetDb: -1 })
}

function birds (take) {
  const breezeAt = take.random.drift(0.2, 0.2, take.lengthSec)
  const air = noiseLayer(take, { gainAt: breezeAt, width: 0.6, filters: [highPass(70), lowPass(220, 0.22)] })
  const leaves = noiseLayer(take, { gainAt: breezeAt, width: 0.8, filters: [highPass(900, 0.5), lowPass(10000, 0.45)] })
  return mix([
    [flock(take, NEAR, -5), 0],
    [flock(take, FURTHER, 1), -10],
    [flock(take, CHORUS, 7), -17],
    [drumming(take), -22],
    [air, -16],
    [leaves, -23]
  ])
}

module.exports = { birds }
