const { earResponseAt, radiansPerFrame, sum, transformAt } = require('./response')
const { mirrorOf, smooth } = require('./ring')

// The ear compares timing only below about 1.5 kHz.
const TIMING_HZ = Array.from({ length: 25 }, (_, step) => 300 + 50 * step)
const CANDIDATE_FRAMES = Array.from({ length: 801 }, (_, step) => (step - 400) / 10)

// How late the right ear must be for the filters, which have some delay of their own, to match the measured phases.
function rightEarLagFrames (horizon, filters, index) {
  const missingRad = TIMING_HZ.map(hz => {
    const excessRad = ({ taps }, filter) => transformAt(taps, hz).phaseRad - earResponseAt(filter, hz).phaseRad
    return excessRad(horizon[index], filters[index]) - excessRad(mirrorOf(horizon, index), mirrorOf(filters, index))
  })
  // As in a cross-correlation, a frequency counts by how loud it is at both ears.
  const weights = TIMING_HZ.map(hz => Math.sqrt(transformAt(horizon[index].taps, hz).power * transformAt(mirrorOf(horizon, index).taps, hz).power))
  const matches = CANDIDATE_FRAMES.map(frames =>
    sum(TIMING_HZ.map((hz, point) => weights[point] * Math.cos(missingRad[point] + radiansPerFrame(hz) * frames))))
  return CANDIDATE_FRAMES[matches.indexOf(Math.max(...matches))]
}

// Whole frames, as the phone's delay node has no others. The nearer ear gets none.
function fitDelaysFrames (horizon, filters) {
  const lagsFrames = horizon.map((_, index) => rightEarLagFrames(horizon, filters, index))
  return smooth(lagsFrames).map(frames => Math.max(0, Math.round(frames)))
}

module.exports = { fitDelaysFrames }
