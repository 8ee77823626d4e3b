// Run without a JIT, as on a phone. Prints the median time of what the equaliser does many times a second.
const { EXTREME_SETTINGS } = require('../../test/support/equaliser-response')
const { requireSource } = require('../require-source')

const { SpectrumAnalysis, designEqualiser } = requireSource('@engine/equaliser')
const { SOUND_DEFAULTS } = requireSource('@engine/track-fields')

function printTime (title, work) {
  const timesMs = Array.from({ length: 1001 }, (_, run) => {
    const startMs = performance.now()
    work(run)
    return performance.now() - startMs
  })
  console.log(`Time to ${title}, without a JIT: ${timesMs.sort((a, b) => a - b)[500].toFixed(2)} ms`)
}

printTime('work out the filters', run => designEqualiser(EXTREME_SETTINGS[run % EXTREME_SETTINGS.length]))

const analysis = new SpectrumAnalysis({ isComparing: true })
const spectra = [analysis.own, analysis.other]
const binsDb = Float32Array.from({ length: 2048 }, (_, bin) => -40 - bin / 100)
spectra.forEach(spectrum => spectrum.follow(SOUND_DEFAULTS))
printTime('compare a reading of two stereo tracks', () => {
  spectra.forEach(spectrum => spectrum.hear(binsDb, binsDb))
  analysis.read()
})
