import { balanceStage } from './balance-stage'
import { binauralStage } from './binaural-stage'
import { Crossfader } from './crossfader'
import { EQUALISER_FADE_SEC, equaliserStage } from './equaliser-stage'
import { STEREO } from './node-factory'

// input > swap or mono > equaliser > volume > balance or two ears > the master's buses
export class TrackChain {
  constructor (factory, buses) {
    const [input, shaped] = [STEREO, STEREO].map(channels => factory.keptAwake(factory.junction(channels)))
    this.input = input
    this.shaping = new Crossfader(factory, input, { stereo: shaped }, EQUALISER_FADE_SEC)
    this.placing = new Crossfader(factory, shaped, buses)
  }

  // Says whether it needs calling again soon.
  follow (settings, { yawRad = 0, ...conditions }) {
    const { mode, swapLR, eq, gain, pan, azimuthRad } = settings
    if (this.settledOn?.settings === settings && this.settledOn.yawRad === yawRad) return false

    const shape = String([mode, swapLR, eq])
    // Solving the filters is the costly part, and most changes leave them alone.
    if (shape !== this.shape) Object.assign(this, { shape, shapeStage: equaliserStage(settings) })
    const isChanging = [
      this.shaping.follow(this.shapeStage, conditions),
      this.placing.follow(mode === 'spatial' ? binauralStage(azimuthRad - yawRad, gain) : balanceStage(pan, gain), conditions)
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
