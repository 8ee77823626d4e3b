import { buildEarBuses } from './binaural-route'
import { Crossfader } from './crossfader'
import { buildLimiter } from './limiter'
import { plainRoute } from './plain-route'
import { sleepRoute } from './sleep-route'
import { STEREO } from './workshop'

const SLEEP_CHANGE_FADE_SEC = 0.6

// buses > master volume > limiter > sleep fade > output
export class Master {
  constructor (workshop) {
    const [sum, loud, output] = [STEREO, STEREO, STEREO].map(channels => workshop.keptAwake(workshop.junction(channels)))
    const limiter = buildLimiter(workshop, loud)
    this.buses = { stereo: sum, ...buildEarBuses(workshop, sum) }
    this.volume = new Crossfader(workshop, sum, { stereo: loud })
    this.sleep = new Crossfader(workshop, limiter.output, { stereo: output }, SLEEP_CHANGE_FADE_SEC)
    this.limiterCut = limiter.cut
    this.output = output
  }

  // Says whether it needs calling again soon.
  follow ({ gain, sleepFade }, conditions) {
    return [
      this.volume.follow(plainRoute(gain), conditions),
      this.sleep.follow(sleepFade ? sleepRoute(sleepFade) : plainRoute(1), conditions)
    ].includes(true)
  }
}
