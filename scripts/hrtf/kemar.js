const { execFileSync } = require('child_process')
const { GRID_HZ, SAMPLE_RATE_HZ, dbToPower, levelAroundDb, mean, powerToDb, transformAt } = require('./response')

const STEP_DEG = 5
const DIRECTION_COUNT = 360 / STEP_DEG
const RIGHT_EAR = 1
// Below the first, the measurements show their loudspeaker and not the head.
const BASS_FLAT_HZ = 200
const BASS_MEASURED_HZ = 700

const clamp = (value, low, high) => Math.min(high, Math.max(low, value))

function readRightEar (sofaPath) {
  const { Dimensions, Variables } = JSON.parse(execFileSync('mysofa2json', ['-s', sofaPath], { maxBuffer: Infinity }))
  if (Variables['Data.SamplingRate'].Values[0] !== SAMPLE_RATE_HZ) throw new Error(`${sofaPath} is not at 44.1 kHz`)
  return Array.from({ length: Dimensions.M }, (_, index) => {
    const [anticlockwiseDeg, elevationDeg] = Variables.SourcePosition.Values.slice(3 * index, 3 * index + 2)
    const start = (Dimensions.R * index + RIGHT_EAR) * Dimensions.N
    return { azimuthDeg: (360 - anticlockwiseDeg) % 360, elevationDeg, taps: Variables['Data.IR'].Values.slice(start, start + Dimensions.N) }
  })
}

const sixthOctaveLevelsDb = taps => GRID_HZ.map(hz => levelAroundDb(at => transformAt(taps, at).power, hz, 1 / 6))

function measuredShare (hz) {
  const progress = clamp(Math.log(hz / BASS_FLAT_HZ) / Math.log(BASS_MEASURED_HZ / BASS_FLAT_HZ), 0, 1)
  return (1 - Math.cos(Math.PI * progress)) / 2
}

// The right ear's `{ taps, levelsDb }` for each direction on the horizon, clockwise from the front.
// The levels are divided by the mean over the sphere, which takes out the loudspeaker and the ear canal.
function readHorizon (sofaPath) {
  const sphere = readRightEar(sofaPath).map(direction => ({ ...direction, levelsDb: sixthOctaveLevelsDb(direction.taps) }))
  const diffuseDb = GRID_HZ.map((_, point) => powerToDb(mean(sphere.map(({ levelsDb }) => dbToPower(levelsDb[point])))))
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const direction = sphere.find(({ azimuthDeg, elevationDeg }) => elevationDeg === 0 && azimuthDeg === index * STEP_DEG)
    if (!direction) throw new Error(`${sofaPath} has no measurement at ${index * STEP_DEG} degrees`)
    return { taps: direction.taps, levelsDb: GRID_HZ.map((hz, point) => measuredShare(hz) * (direction.levelsDb[point] - diffuseDb[point])) }
  })
}

module.exports = { STEP_DEG, BASS_FLAT_HZ, readHorizon }
