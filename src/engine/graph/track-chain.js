import { balanceStage } from './balance-stage'
import { binauralStage } from './binaural-stage'
import { Crossfader } from './crossfader'
import { EQUALISER_FADE_SEC, equaliserStage } from './equaliser-stage'
import { STEREO } from './node-factory'

const positionStage = ({ mode, gain, pan, azimuthRad, distance }, yawRad) =>
  mode === 'spatial' ? binauralStage(azimuthRad - yawRad, distance, gain) : balanceStage(pan, gain)

// input > swap or mono > equaliser > volume > balance or two ears > the master's buses
export class TrackChain {
  constructor (factory, buses) {
    const [input, equalised] = [STEREO, STEREO].map(channels => factory.bus(channels))
    this.input = input
    this.equaliser = new Crossfader(factory, input, { stereo: equalised }, EQUALISER_FADE_SEC)
    this.position = new Crossfader(factory, equalised, buses)
  }

  // Moves towards the track's settings. Returns true while it needs calling again soon.
  follow (settings, { yawRad = 0, ...conditions }) {
    if (this.settledOn?.settings === settings && this.settledOn.yawRad === yawRad) return false

    const equaliserKey = String([settings.mode, settings.swapLR, settings.eq])
    // Solving the filters is the costly part, and most changes leave them alone.
    if (equaliserKey !== this.solved?.key) this.solved = { key: equaliserKey, stage: equaliserStage(settings) }
    const isChanging = [
      this.equaliser.follow(this.solved.stage, conditions),
      this.position.follow(positionStage(settings, yawRad), conditions)
    ].includes(true)
    this.settledOn = isChanging ? null : { settings, yawRad }
    return isChanging
  }

  get isStill () {
    return this.equaliser.isStill && this.position.isStill
  }

  clear () {
    this.settledOn = null
    this.equaliser.clear()
    this.position.clear()
  }
}
