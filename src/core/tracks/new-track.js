import { cleanFields, newId } from '@core/utils'
import { MixTrack, TRACK_COLOURS, TRACK_RULES } from './track'

// Along y, which stereo mode does not hear, and clear of the head.
const SPOTS_Y = [0.5, -0.5, 0.25, -0.25, 0.75, -0.75, 1, -1]
const CLEARANCE = 0.2

// The first of the least used.
function leastUsed (choices, countUses) {
  const counts = choices.map(countUses)
  return choices[counts.indexOf(Math.min(...counts))]
}

export const freeColour = neighbours =>
  leastUsed(TRACK_COLOURS, colour => neighbours.filter(({ color }) => color === colour).length)

const freeSpotY = neighbours =>
  leastUsed(SPOTS_Y, spotY => neighbours.filter(({ x, y }) => Math.hypot(x, y - spotY) < CLEARANCE).length)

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
