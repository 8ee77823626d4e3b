import { Record } from 'immutable'
import * as v from 'valibot'
import { numberIn, textUpTo } from '@core/utils'
import { cleanBands } from '@engine/equaliser'

export const TRACK_NAME_MAX_LENGTH = 120
export const FLAT_EQ = Object.freeze([0, 0, 0, 0, 0])
export const TRACK_COLOURS = [
  '#4FC3F7', '#9CCC65', '#FF9F43', '#C792EA', '#F78FB3', '#FFD54F', '#4DD0B8', '#8C9EFF', '#FF8A80', '#D7CCC8'
]

export const TRACK_RANGES = {
  volume: { min: 0, max: 2, step: 0.01 },
  speed: { min: 0.25, max: 2, step: 0.05 },
  x: { min: -1, max: 1, step: 0.001 },
  y: { min: -1, max: 1, step: 0.001 },
  distance: { min: 0.2, max: 5, step: 0.01 }
}

export const TRACK_RULES = {
  name: textUpTo(TRACK_NAME_MAX_LENGTH),
  volume: numberIn(TRACK_RANGES.volume),
  speed: numberIn(TRACK_RANGES.speed),
  eq: v.pipe(v.array(v.unknown()), v.transform(cleanBands)),
  eqBypassed: v.boolean(),
  repeat: v.boolean(),
  swapLR: v.boolean(),
  mode: v.picklist(['stereo', 'spatial']),
  x: numberIn(TRACK_RANGES.x),
  y: numberIn(TRACK_RANGES.y),
  distance: numberIn(TRACK_RANGES.distance),
  playing: v.boolean(),
  hidePicture: v.boolean(),
  color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i))
}

// `playing` means "in the mix": whether it is heard now is the transport's business.
// `queue` is an array of { id, fileId, durationMs }, never empty.
export const MixTrack = Record({
  id: null,
  sceneId: null,
  name: 'Untitled',
  volume: 1,
  speed: 1,
  eq: FLAT_EQ,
  eqBypassed: false,
  repeat: false,
  swapLR: false,
  mode: 'stereo',
  x: 0,
  y: 0,
  distance: 1,
  playing: true,
  hidePicture: false,
  color: TRACK_COLOURS[0],
  queue: []
})
