import { buildEarBuses } from './binaural-stage'
import { Crossfader } from './crossfader'
import { LIMITER_INPUT_GAIN, buildLimiter } from './limiter'
import { plainStage } from './plain-stage'
import { sleepStage } from './sleep-stage'
import { STEREO } from './node-factory'

const SLEEP_CHANGE_FADE_SEC = 0.6

// buses > master volume > limiter > sleep fade > output
export class Master {
  constructor (factory) {
    const [sum, limiterInput, output] = Array.from({ length: 3 }, () => factory.bus(STEREO))
    const limiter = buildLimiter(factory, limiterInput)
    this.buses = { stereo: sum, ...buildEarBuses(factory, sum) }
    this.volume = new Crossfader(factory, sum, { stereo: limiterInput })
    this.sleep = new Crossfader(factory, limiter.output, { stereo: output }, SLEEP_CHANGE_FADE_SEC)
    this.gainReduction = limiter.gainReduction
    this.output = output
  }

  // Moves towards these settings. Returns true while it needs calling again soon.
  follow ({ gain, sleepFade }, conditions) {
    return [
      this.volume.follow(plainStage(gain * LIMITER_INPUT_GAIN), conditions),
      this.sleep.follow(sleepFade ? sleepStage(sleepFade) : plainStage(1), conditions)
    ].includes(true)
  }
}
