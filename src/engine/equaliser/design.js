import { BAND_FREQUENCIES_HZ, cleanBands } from './bands'
import { EQ_FILTERS, amplitudeOf, cascadeDb, reachesAt, sensitivity } from './filters'
import { leastSquares } from './least-squares'

const SOLVER_STEPS = 4
const CENTRE_WEIGHT = 1000
const SLACK_PER_DB = 0.8
const LAST_BAND = BAND_FREQUENCIES_HZ.length - 1

const heldTo = (band, frequencyHz, weight) =>
  ({ from: band, to: band, blend: 0, weight, reaches: reachesAt(frequencyHz) })

function between (band, fraction) {
  const [lowHz, highHz] = BAND_FREQUENCIES_HZ.slice(band)
  const blend = fraction ** 2 * (3 - 2 * fraction)
  return { from: band, to: band + 1, blend, weight: 1, reaches: reachesAt(lowHz * (highHz / lowHz) ** fraction) }
}

// Where the response is pinned: hard at the centres, gently beyond the end sliders and along an S between neighbours.
const CONTROL_POINTS = [
  ...BAND_FREQUENCIES_HZ.map((frequencyHz, band) => heldTo(band, frequencyHz, CENTRE_WEIGHT)),
  ...[20, 35].map(frequencyHz => heldTo(0, frequencyHz, 1)),
  ...[17000, 20000].map(frequencyHz => heldTo(LAST_BAND, frequencyHz, 1)),
  ...BAND_FREQUENCIES_HZ.slice(1).flatMap((_, band) => [between(band, 1 / 3), between(band, 2 / 3)])
]

// Level neighbours must be joined by a level line, but the exact shape of a steep slope matters little.
function targetsFor (bandsDb) {
  return CONTROL_POINTS.map(({ from, to, blend, weight, reaches }) => {
    const riseDb = bandsDb[to] - bandsDb[from]
    return { reaches, targetDb: bandsDb[from] + blend * riseDb, weight: weight / (1 + (SLACK_PER_DB * riseDb) ** 2) }
  })
}

// One Gauss-Newton step.
function refine ({ gainDb, filterGainsDb }, targets) {
  const amplitudes = filterGainsDb.map(amplitudeOf)
  const [gainStepDb, ...filterStepsDb] = leastSquares(targets.map(({ reaches, targetDb, weight }) => ({
    coefficients: [1].concat(reaches.map((reach, index) => sensitivity(amplitudes[index], reach))),
    value: targetDb - gainDb - cascadeDb(amplitudes, reaches),
    weight
  })))
  return { gainDb: gainDb + gainStepDb, filterGainsDb: filterGainsDb.map((db, index) => db + filterStepsDb[index]) }
}

// The overall gain, and the gain of each of EQ_FILTERS, that together make the response pass through the sliders.
export function designEqualiser (bandsDb) {
  const safeBandsDb = cleanBands(bandsDb)
  const targets = targetsFor(safeBandsDb)
  let design = { gainDb: safeBandsDb[0], filterGainsDb: EQ_FILTERS.map(() => 0) }
  for (let step = 0; step < SOLVER_STEPS; step++) design = refine(design, targets)
  return design
}

// For a curve that is redrawn during a drag: the work that depends only on the frequencies is done once.
export function responseAt (frequenciesHz) {
  const reachesByFrequency = Array.from(frequenciesHz, reachesAt)
  return bandsDb => {
    const { gainDb, filterGainsDb } = designEqualiser(bandsDb)
    const amplitudes = filterGainsDb.map(amplitudeOf)
    return reachesByFrequency.map(reaches => gainDb + cascadeDb(amplitudes, reaches))
  }
}

export const responseDb = (bandsDb, frequenciesHz) => responseAt(frequenciesHz)(bandsDb)
