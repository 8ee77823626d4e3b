import { cleanFields, newId } from '@core/utils'
import { MixTrack, TRACK_COLOURS, TRACK_RULES } from './track'

// Only this many of the latest tracks are looked at, so that the 500th of a pick costs no more than the 32nd.
const NEIGHBOUR_COUNT = 31
// How far from the centre a dot is put: first three steps a thumb apart and clear of the head, then those between.
const STEPS = [0.65, 0.33, 0.97, ...Array.from({ length: 15 }, (_, index) => (37 + 4 * index) / 100)]
const ENOUGH_ROOM = 0.3

function firstLowest (choices, scoreOf) {
  const scores = choices.map(scoreOf)
  return choices[scores.indexOf(Math.min(...scores))]
}

function freeColour (neighbours) {
  const latest = neighbours.slice(-NEIGHBOUR_COUNT).map(({ color }) => color)
  return firstLowest(TRACK_COLOURS, colour => latest.filter(used => used === colour).length)
}

// The first place with enough room, or else the roomiest.
function freePlace (places, neighbours) {
  const latest = neighbours.slice(-NEIGHBOUR_COUNT).map(({ x, y }) => ({ x, y }))
  const roomAt = place => Math.min(ENOUGH_ROOM, ...latest.map(({ x, y }) => Math.hypot(x - place.x, y - place.y)))
  return firstLowest(places, place => -roomAt(place))
}

// Stereo mode does not hear y, and spatial mode hears only the direction.
function placesThatSoundLike ({ mode, x, y }) {
  if (mode === 'stereo') return STEPS.flatMap(step => [{ x, y: step }, { x, y: -step }])
  const azimuth = Math.atan2(x, y)
  return STEPS.map(step => cleanFields(TRACK_RULES, { x: step * Math.sin(azimuth), y: step * Math.cos(azimuth) }))
}

const NEW_PLACES = placesThatSoundLike(MixTrack())

export const newQueueItem = file => ({ id: newId(), fileId: file.id, durationMs: file.durationMs })

export const newTrack = ({ sceneId, file, neighbours, fields }) => MixTrack({
  id: newId(),
  sceneId,
  ...freePlace(NEW_PLACES, neighbours),
  color: freeColour(neighbours),
  queue: [newQueueItem(file)],
  ...cleanFields(TRACK_RULES, fields)
})

// The copy shares the original's media files.
export const copyOfTrack = (track, fields) =>
  track.merge({ id: newId(), queue: track.queue.map(item => ({ ...item, id: newId() })), ...fields })

// A copy for the same scene. It sounds the same, but has a colour and a place on the pad of its own.
export const duplicateOfTrack = (track, neighbours, fields) => copyOfTrack(track, {
  ...freePlace(placesThatSoundLike(track), [...neighbours, track]),
  color: freeColour([...neighbours, track]),
  ...fields
})
