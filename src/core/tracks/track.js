import { Record } from 'immutable'
import * as v from 'valibot'
import { numberIn, textUpTo } from '@core/utils'
import { cleanBands } from '@engine/equaliser'
import { mapSoundFields, SOUND_DEFAULTS, SOUND_FIELDS } from '@engine/track-fields'

export const TRACK_NAME_MAX_LENGTH = 120
// Far enough apart to be told at a glance, and light enough for text on every theme.
export const TRACK_COLOURS = [
  '#4FC3F7', '#9CCC65', '#FF9F43', '#C792EA', '#F78FB3', '#FFD54F', '#4DD0B8', '#8C9EFF',
  '#FF8A80', '#D7CCC8', '#2FB457', '#8CF5FA', '#B39A5B', '#FFBDFA', '#1BA5B0', '#C2FA85'
]

export const TRACK_RANGES = Object.fromEntries(
  Object.entries(SOUND_FIELDS).filter(([, { range }]) => range).map(([name, { range }]) => [name, range])
)

function ruleFor ({ range, choices }) {
  if (range) return numberIn(range)
  return choices ? v.picklist(choices) : v.pipe(v.array(v.unknown()), v.transform(cleanBands))
}

export const TRACK_RULES = {
  name: textUpTo(TRACK_NAME_MAX_LENGTH),
  ...mapSoundFields(ruleFor),
  eqBypassed: v.boolean(),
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
  ...SOUND_DEFAULTS,
  eqBypassed: false,
  playing: true,
  hidePicture: false,
  color: TRACK_COLOURS[0],
  queue: []
})
