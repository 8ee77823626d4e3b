// npm run hrtf [-- file.sofa]: fits the engine's ear table to MIT's KEMAR measurements.
const fs = require('fs')
const path = require('path')
const { fitDelaysFrames } = require('./fit-delays')
const { fitFilters } = require('./fit-filters')
const { STEP_DEG, readHorizon } = require('./kemar')
const { GRID_HZ, bandLevelDb, dbToPower, earResponseAt, mean, powerToDb } = require('./response')
const { smooth } = require('./ring')

const DEBIAN_SOFA_PATH = '/usr/share/libmysofa/MIT_KEMAR_normal_pinna.sofa'
const TABLE_PATH = path.resolve(__dirname, '../../src/engine/graph/hrtf-table.json')
const CREDIT = 'Fitted to the KEMAR measurements of Bill Gardner and Keith Martin, MIT Media Lab, 1994.'

// Smoothing across directions keeps neighbours alike, so that a crossfade between them is clean.
function smoothedLevelsDb (horizon) {
  const rings = GRID_HZ.map((_, point) => smooth(smooth(horizon.map(({ levelsDb }) => levelsDb[point]))))
  return horizon.map((_, index) => rings.map(ring => ring[index]))
}

function thirdOctaveErrorsDb (filter, levelsDb) {
  const fitted = GRID_HZ.map(hz => earResponseAt(filter, hz).power)
  const measured = levelsDb.map(dbToPower)
  const starts = [...GRID_HZ.keys()].filter(point => point % 4 === 2 && GRID_HZ[point] > 200 && GRID_HZ[point] < 16000)
  return starts.map(start => powerToDb(mean(fitted.slice(start, start + 4)) / mean(measured.slice(start, start + 4))))
}

// The numbers that the phone will hold, with no more digits than name them.
const asFloat32 = value => Number(Math.fround(value).toPrecision(9))

function writeTable (filters, delaysFrames) {
  const gain = 10 ** (-bandLevelDb(hz => earResponseAt(filters[0], hz).power, 20, 20000) / 20)
  const rows = filters.map(({ feedforward, feedback }, index) => JSON.stringify({
    delayFrames: delaysFrames[index],
    feedforward: feedforward.map(value => asFloat32(gain * value)),
    feedback: feedback.map(asFloat32)
  }))
  fs.writeFileSync(TABLE_PATH, `{\n  "credit": "${CREDIT}",\n  "stepDeg": ${STEP_DEG},\n  "rightEar": [\n    ${rows.join(',\n    ')}\n  ]\n}\n`)
}

const horizon = readHorizon(process.argv[2] ?? DEBIAN_SOFA_PATH)
const filters = fitFilters(smoothedLevelsDb(horizon))
writeTable(filters, fitDelaysFrames(horizon, filters))

const errorsDb = filters.flatMap((filter, index) => thirdOctaveErrorsDb(filter, horizon[index].levelsDb)).map(Math.abs)
const rmsDb = Math.sqrt(mean(errorsDb.map(db => db * db)))
console.log(`Third-octave error, 250 Hz to 16 kHz: ${rmsDb.toFixed(2)} dB rms, ${Math.max(...errorsDb).toFixed(1)} dB at worst`)
