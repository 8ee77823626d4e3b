// The fields of a track that decide how it sounds.
// The store, the engine and the render command all take them from here.
import { FLAT_BANDS } from './equaliser/bands'

// A number has a `range`, and a switch has `choices`.
export const SOUND_FIELDS = {
  volume: { initial: 1, range: { min: 0, max: 2, step: 0.01 } },
  speed: { initial: 1, range: { min: 0.25, max: 2, step: 0.05 } },
  eq: { initial: FLAT_BANDS },
  repeat: { initial: false, choices: [false, true] },
  swapLR: { initial: false, choices: [false, true] },
  mode: { initial: 'stereo', choices: ['stereo', 'spatial'] },
  x: { initial: 0, range: { min: -1, max: 1, step: 0.001 } },
  y: { initial: 0, range: { min: -1, max: 1, step: 0.001 } },
  distance: { initial: 1, range: { min: 0.2, max: 5, step: 0.01 } }
}

// An object with `valueOf(field, name)` under each field's name.
export const mapSoundFields = valueOf =>
  Object.fromEntries(Object.entries(SOUND_FIELDS).map(([name, field]) => [name, valueOf(field, name)]))

export const SOUND_DEFAULTS = mapSoundFields(({ initial }) => initial)

export const trackGain = ({ volume, distance }) => volume * Math.min(1, 1 / distance)
