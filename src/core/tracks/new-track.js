import { cleanFields, newId } from '@core/utils'
import { MixTrack, TRACK_COLOURS, TRACK_RULES } from './track'

// Along y, which stereo mode does not hear, and clear of the head.
const SPOTS_Y = [0.5, -0.5, 0.25, -0.25, 0.75, -0.75, 1, -1]
const BETWEEN_SPOTS_Y = Array.from({ length: 76 }, (_, step) => [(25 + step) / 100, -(25 + step) / 100]).flat()
const CLEARANCE = 0.2

function firstLowest (choices, scoreOf) {
  const scores = choices.map(scoreOf)
  return choices[scores.indexOf(Math.min(...scores))]
}

export const freeColour = neighbours =>
  firstLowest(TRACK_COLOURS, colour => neighbours.filter(({ color }) => color === colour).length)

// When the spots are all taken, the roomiest place between them.
function freeSpotY (neighbours) {
  const roomAt = spotY => Math.min(...neighbours.map(({ x, y }) => Math.hypot(x, y - spotY)))
  return SPOTS_Y.find(spotY => roomAt(spotY) >= CLEARANCE) ?? firstLowest(BETWEEN_SPOTS_Y, spotY => -roomAt(spotY))
}

export const newQueueItem = file => ({ id: newId(), fileId: file.id, durationMs: file.durationMs })

export const newTrack = ({ sceneId, file, neighbours, fields }) => MixTrack({
  id: newId(),
  sceneId,
  y: freeSpotY(neighbours),
  color: freeColour(neighbours),
  queue: [newQueueItem(file)],
  ...cleanFields(TRACK_RULES, fields)
})

// The copy shares the original's media files.
export const copyOfTrack = (track, fields) =>
  track.merge({ id: newId(), queue: track.queue.map(item => ({ ...item, id: newId() })), ...fields })
