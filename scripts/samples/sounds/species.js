// Each species composes a new song in its own manner every time that it is called: a list of notes for the syrinx.

const several = (count, make) => Array.from({ length: count }, (_, index) => make(index)).flat()
const scaled = (contour, hz) => contour.map(ratio => ratio * hz)
const fadedIn = (notes, count) => notes.map((note, index) => ({ ...note, gain: (note.gain ?? 1) * Math.min(1, (index + 1) / count) }))

const SLURS = [[0.9, 1, 1.01, 1], [1.12, 1.02, 1, 0.97], [0.85, 1.08, 1.1, 0.9], [1, 1, 1.05, 1.25], [1.1, 0.92, 0.95, 1.12], [1, 1.18, 0.95, 1.05, 0.9]]
const SWEEPS = [[1.4, 1.05, 0.85, 0.75], [0.75, 1.25, 1.1, 0.75], [0.75, 0.9, 1.3], [1.3, 0.8, 0.85, 1.1], [1.2, 1.25, 0.85, 0.8]]

const whistle = (random, hz, sec) => ({
  hz: scaled(random.pick(SLURS), hz).map(point => random.near(point, 0.025)),
  sec,
  restSec: random.between(0.015, 0.07),
  gain: random.between(0.55, 1),
  ...(random.chance(0.3) && { buzzHz: random.between(35, 110), buzz: random.between(0.02, 0.07) })
})

const chip = (random, hz, sec) => ({ hz: scaled(random.pick(SWEEPS), hz), sec, restSec: sec * random.between(0.5, 1) })

// A run of one syllable, which sags a little in pitch as breath runs out.
const trill = (note, count) => several(count, index => ({ ...note, hz: scaled(note.hz, 1 - 0.006 * index) }))

// Low fluting, then a quiet high twitter.
const blackbird = random => [
  ...several(random.whole(4, 7), () => whistle(random, random.logBetween(1800, 3000), random.logBetween(0.09, 0.3))),
  ...several(random.whole(1, 3), () => trill({ ...chip(random, random.logBetween(3800, 6500), random.between(0.03, 0.08)), gain: 0.25, buzzHz: 170, buzz: 0.05 }, random.whole(1, 3)))
]

// Thin high notes in turn with lower, liquid runs.
const robin = random => several(random.whole(4, 6), part => part % 2
  ? trill(chip(random, random.logBetween(2700, 4200), random.between(0.035, 0.07)), random.whole(2, 6))
  : several(random.whole(1, 2), () => ({ ...whistle(random, random.logBetween(4200, 7000), random.logBetween(0.08, 0.3)), gain: 0.4 })))

// Three trills that step down, and a flourish.
const chaffinch = random => fadedIn([
  ...trill(chip(random, random.near(4900, 0.04), 0.045), random.whole(5, 8)),
  ...trill(chip(random, random.near(3900, 0.04), 0.055), random.whole(4, 6)),
  ...trill(chip(random, random.near(3000, 0.04), 0.05), random.whole(3, 5)),
  { hz: [2900, 4300, 5300], sec: 0.07, restSec: 0.02 },
  { hz: [3400, 4900, 3600, 2700, 2300], sec: 0.2, restSec: 0, buzzHz: 130, buzz: 0.06 }
], 7)

// A short motif, said three or four times.
function songThrush (random) {
  const motif = several(random.whole(2, 3), () => random.pick([whistle, chip])(random, random.logBetween(2200, 3800), random.between(0.06, 0.14)))
  return several(random.whole(3, 4), () => motif.with(-1, { ...motif.at(-1), restSec: 0.14 }))
}

// "Tea-cher, tea-cher."
const greatTit = random => fadedIn(several(random.whole(3, 6), () => [
  { hz: [5300, 4750, 4700, 4600], sec: 0.1, restSec: 0.04, gain: 0.7 },
  { hz: [3700, 3400, 3380, 3300], sec: 0.13, restSec: 0.11 }
]), 3)

// Falling notes on three pitches, in no fixed order.
const chiffchaff = random => fadedIn(several(random.whole(6, 11), () =>
  ({ hz: scaled([1.5, 1.12, 1, 1.03, 0.92], random.pick([3500, 3900, 4400])), sec: 0.12, restSec: 0.22 })), 2)

// A churr so fast that its clicks spread over the whole treble, between two short runs.
const wren = random => [
  ...trill(chip(random, random.logBetween(3600, 5000), 0.04), random.whole(3, 5)),
  ...trill({ hz: [7800, 5600, 3900], sec: 0.012, restSec: 0.014, overtones: 0.3 }, random.whole(14, 22)),
  ...trill({ ...chip(random, random.logBetween(4500, 6000), 0.06), gain: 0.6, buzzHz: 240, buzz: 0.08 }, random.whole(2, 4))
]

// Five husky coos, with the second stressed.
const woodPigeon = random => several(random.whole(2, 3), () =>
  [[0.22, 0.1, 0.6], [0.5, 0.12, 1], [0.36, 0.36, 0.85], [0.2, 0.09, 0.7], [0.24, 0.42, 0.6]].map(([sec, restSec, gain]) =>
    ({ hz: scaled([0.88, 1, 1.02, 0.98, 0.9], 440 + 60 * gain), sec, restSec, gain, buzzHz: 38, buzz: 0.015, overtones: 0.15 })))

module.exports = { blackbird, robin, chaffinch, songThrush, greatTit, chiffchaff, wren, woodPigeon }
