// Bundled and run without a JIT, as on a phone. Prints the median time to work out the filters for one setting.
import { designEqualiser } from '../../src/engine/equaliser'
import { EXTREME_SETTINGS } from '../../test/support/equaliser-response'

const timesMs = Array.from({ length: 1001 }, (_, run) => {
  const startMs = performance.now()
  designEqualiser(EXTREME_SETTINGS[run % EXTREME_SETTINGS.length])
  return performance.now() - startMs
})

console.log(timesMs.sort((a, b) => a - b)[500])
