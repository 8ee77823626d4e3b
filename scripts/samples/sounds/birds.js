// A wood in the morning: a few birds close by, more further in, and a little air in the leaves.
const { createLayer, mix, noiseLayer, place, reverberate } = require('../studio/layer')
const { SAMPLE_RATE_HZ, filter, highPass, lowPass } = require('../studio/signal')
const { blackbird, chaffinch, chiffchaff, greatTit, robin, songThrush, woodPigeon } = require('./species')
const { sing } = require('./syrinx')

const NEAR = [
  { species: blackbird, pan: -0.35, distanceM: 10, restSec: 5, firstSec: 0.2 },
  { species: robin, pan: 0.55, distanceM: 15, restSec: 7, firstSec: 2.6 },
  { species: chaffinch, pan: 0.15, distanceM: 17, restSec: 12, firstSec: 6 }
]
const FURTHER = [
  { species: songThrush, pan: 0.7, distanceM: 28, restSec: 5, firstSec: 4 },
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
    const foliage = [lowPass(36000 / distanceM ** 0.45, 0.5)]
    for (let atSec = firstSec; ;) {
      const song = filter(sing(random, species(random)), foliage)
      const songSec = song.length / SAMPLE_RATE_HZ
      // A bird must not still be singing when the loop brings its first song round again.
      if (atSec + songSec + 1 > lengthSec + firstSec) break
      place(layer, song, { atSec, pan: pan + 0.05 * random.normal(), gain: random.near(1 / distanceM, 0.2) })
      atSec += songSec + restSec * random.between(0.5, 1.5)
    }
  }
  return reverberate(layer, random, { decaySec: 1.4, wetDb })
}

function birds (take) {
  const breezeAt = take.random.drift(0.2, 0.2, take.lengthSec)
  const air = noiseLayer(take, { gainAt: breezeAt, width: 0.6, filters: [highPass(60), lowPass(160, 0.25)] })
  const leaves = noiseLayer(take, { gainAt: breezeAt, width: 0.8, filters: [highPass(900, 0.5), lowPass(6000, 0.4)] })
  return mix([[flock(take, NEAR, -8), 0], [flock(take, FURTHER, -2), -8], [flock(take, CHORUS, 6), -15], [air, -17], [leaves, -26]])
}

module.exports = { birds }
