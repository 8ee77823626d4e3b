import { Record, Set } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { sleepTimerActions } from '@core/sleep-timer'
import { transportActions } from './actions'

// Never saved: a launch starts with everything paused.
const Transport = Record({
  soundingIds: Set(),
  interruptedIds: Set(),
  // { trackId, isMixPaused }, while one track is heard alone.
  solo: null,
  // Set by play; cleared by a launch, a scene switch or the timer's end. While it is set, finished tracks stay so.
  startedSceneId: null,
  listenerYawRad: 0
})

const changeIds = (state, change) =>
  state.merge({ soundingIds: change(state.soundingIds), interruptedIds: change(state.interruptedIds) })

const stop = (state, trackIds) => changeIds(state, ids => ids.subtract(trackIds))

const stopAll = state => changeIds(state, () => Set())

const release = (state, trackIds) =>
  state.merge({ soundingIds: state.soundingIds.union(trackIds), interruptedIds: Set() })

function join (state, { trackIds }) {
  return state.solo?.isMixPaused ? state : changeIds(state, ids => ids.size ? ids.union(trackIds) : ids)
}

function setSolo (state, { solo, stoppedIds }) {
  const next = stop(state, stoppedIds).set('solo', solo)
  return solo ? release(next, [solo.trackId]) : next
}

const keepOnly = (state, { trackIds, sceneId }) => changeIds(state, ids => ids.intersect(trackIds)).merge({
  solo: trackIds.includes(state.solo?.trackId) ? state.solo : null,
  startedSceneId: sceneId === state.startedSceneId ? sceneId : null
})

export function transportReducer (state = Transport(), { type, payload }) {
  switch (type) {
    case transportActions.RELEASE:
      return release(state, payload.trackIds).set('startedSceneId', payload.sceneId ?? state.startedSceneId)

    case transportActions.JOIN:
      return join(state, payload)

    // A solo ends with its track, or the others would run on in silence.
    case transportActions.PAUSE_ONE:
    case transportActions.TRACK_ENDED:
      return stop(state, [payload.trackId]).update('solo', solo => solo?.trackId === payload.trackId ? null : solo)

    case transportActions.SET_SOLO:
      return setSolo(state, payload)

    case transportActions.KEEP_ONLY:
      return keepOnly(state, payload)

    case transportActions.PAUSE_ALL:
      return stopAll(state)

    case sleepTimerActions.ENDED:
      return stopAll(state).set('startedSceneId', null)

    case lifecycleActions.DOCUMENT_LOADED:
      return Transport({ listenerYawRad: state.listenerYawRad })

    case transportActions.INTERRUPT:
      return state.merge({ soundingIds: Set(), interruptedIds: state.interruptedIds.union(state.soundingIds) })

    case transportActions.SET_LISTENER_YAW:
      return state.set('listenerYawRad', payload.yawRad ?? 0)

    default:
      return state
  }
}
