import { balanceRoute } from './balance-route'
import { binauralRoute } from './binaural-route'
import { Crossfader } from './crossfader'
import { EQUALISER_FADE_SEC, equaliserRoute } from './equaliser-route'
import { STEREO } from './workshop'

// input > swap or mono > equaliser > volume > balance or two ears > the master's buses
export class TrackChain {
  constructor (workshop, buses) {
    const [input, shaped] = [STEREO, STEREO].map(channels => workshop.keptAwake(workshop.junction(channels)))
    this.input = input
    this.shaping = new Crossfader(workshop, input, { stereo: shaped }, EQUALISER_FADE_SEC)
    this.placing = new Crossfader(workshop, shaped, buses)
  }

  // Says whether it needs calling again soon.
  follow (settings, { yawRad = 0, ...conditions }) {
    const { mode, swapLR, eq, gain, pan, azimuthRad } = settings
    if (this.settledOn?.settings === settings && this.settledOn.yawRad === yawRad) return false

    const shape = String([mode, swapLR, eq])
    // Solving the filters is the costly part, and most changes leave them alone.
    if (shape !== this.shape) Object.assign(this, { shape, shapeRoute: equaliserRoute(settings) })
    const isChanging = [
      this.shaping.follow(this.shapeRoute, conditions),
      this.placing.follow(mode === 'spatial' ? binauralRoute(azimuthRad - yawRad, gain) : balanceRoute(pan, gain), conditions)
    ].includes(true)
    this.settledOn = isChanging ? null : { settings, yawRad }
    return isChanging
  }

  get isStill () {
    return this.shaping.isStill && this.placing.isStill
  }

  clear () {
    this.settledOn = null
    this.shaping.clear()
    this.placing.clear()
  }
}
