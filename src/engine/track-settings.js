import { EngineEvents } from './engine-events'
import { cleanBands } from './equaliser'
import { SOUND_DEFAULTS } from './track-fields'

// The engine knows a track's volume as a gain, and its place as a pan and an angle.
const { volume, x, y, ...SHARED_DEFAULTS } = SOUND_DEFAULTS
const DEFAULTS = { ...SHARED_DEFAULTS, gain: volume, pan: x, azimuthRad: Math.atan2(x, y) }

// The calls that say how each track should sound. They only remember: playback and export read the result.
export class TrackSettings extends EngineEvents {
  settings = new Map()

  load (trackId, files) {
    if (!this.settings.has(trackId)) this.settings.set(trackId, DEFAULTS)
    this.change(trackId, { files })
  }

  setGain (trackId, gain) { this.change(trackId, { gain }) }
  setSpeed (trackId, speed) { this.change(trackId, { speed }) }
  setEqBands (trackId, bandsDb) { this.change(trackId, { eq: cleanBands(bandsDb) }) }
  setPan (trackId, pan) { this.change(trackId, { pan }) }
  setMode (trackId, mode) { this.change(trackId, { mode }) }
  setSwapLR (trackId, swapLR) { this.change(trackId, { swapLR }) }
  setRepeat (trackId, repeat) { this.change(trackId, { repeat }) }
  setSpatial (trackId, azimuthRad, distance) { this.change(trackId, { azimuthRad, distance }) }

  setEq (trackId, band, db) {
    this.setEqBands(trackId, this.settings.get(trackId)?.eq.map((old, index) => index === band ? db : old))
  }

  change (trackId, changes) {
    if (this.settings.has(trackId)) this.settings.set(trackId, { ...this.settings.get(trackId), ...changes })
  }
}
