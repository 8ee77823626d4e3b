import { Map, Record } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { mediaActions } from '@core/media'
import { sceneActions } from '@core/scenes'
import { cleanFields } from '@core/utils'
import { mixTrackActions } from './actions'
import { MixTrack, TRACK_RULES } from './track'

// The ids by scene give the order, and spare a drag from looking through other scenes' tracks.
const MixTracks = Record({ byId: Map(), idsByScene: Map() })

const inOrder = rows => [...rows].sort((a, b) => a.order - b.order)

const insert = (state, tracks) => state.merge({
  byId: state.byId.merge(tracks.map(track => [track.id, track])),
  idsByScene: state.idsByScene.withMutations(idsByScene => {
    for (const { id, sceneId } of tracks) idsByScene.update(sceneId, [], ids => [...ids, id])
  })
})

function load ({ tracks, queueItems }) {
  const queues = new globalThis.Map(tracks.map(({ id }) => [id, []]))
  for (const { id, trackId, fileId, durationMs } of inOrder(queueItems)) {
    queues.get(trackId).push({ id, fileId, durationMs })
  }
  return insert(MixTracks(), inOrder(tracks).map(track => MixTrack({ ...track, queue: queues.get(track.id) })))
}

function change (state, trackId, fields) {
  const track = state.byId.get(trackId)
  return track ? state.setIn(['byId', trackId], track.merge(fields)) : state
}

function withLengths (track, files) {
  const lengthOf = item => files[item.fileId]?.durationMs ?? item.durationMs
  if (track.queue.every(item => lengthOf(item) === item.durationMs)) return track
  return track.set('queue', track.queue.map(item => ({ ...item, durationMs: lengthOf(item) })))
}

function remove (state, trackId) {
  const track = state.byId.get(trackId)
  if (!track) return state
  return state.deleteIn(['byId', trackId])
    .updateIn(['idsByScene', track.sceneId], ids => ids.filter(id => id !== trackId))
}

const removeScene = (state, sceneId) => state.merge({
  byId: state.byId.deleteAll(state.idsByScene.get(sceneId, [])),
  idsByScene: state.idsByScene.delete(sceneId)
})

export function mixTracksReducer (state = MixTracks(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return load(payload)

    case mixTrackActions.INSERT:
      return insert(state, payload.tracks)

    case mixTrackActions.EDIT:
      return change(state, payload.trackId, cleanFields(TRACK_RULES, payload.changes))

    case mixTrackActions.SET_IN_MIX:
      return payload.trackIds.reduce((next, trackId) => change(next, trackId, { playing: payload.playing }), state)

    case mixTrackActions.REPLACE_QUEUE:
      return change(state, payload.trackId, { queue: payload.queue })

    case mixTrackActions.REMOVE:
      return remove(state, payload.trackId)

    case mediaActions.MEASURED:
      return state.set('byId', state.byId.map(track => withLengths(track, payload.files)))

    case sceneActions.REMOVE:
      return removeScene(state, payload.sceneId)

    default:
      return state
  }
}
