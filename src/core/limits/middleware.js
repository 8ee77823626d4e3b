import { noticeActions } from '@core/notices'
import { sceneActions } from '@core/scenes'
import { getMixTrack, getSceneTracks, mixTrackActions } from '@core/tracks'
import { countItems, getLimitProblem } from './limits'

// Imports are not here: they ask before they copy anything.
const ADDITIONS = {
  [sceneActions.CREATE]: () => ({ scenes: 1 }),

  [sceneActions.DUPLICATE]: (state, { sceneId }) => ({ scenes: 1, items: countItems(getSceneTracks(state, sceneId)) }),

  [mixTrackActions.DUPLICATE]: (state, { trackId }) => {
    const track = getMixTrack(state, trackId)
    return track && { sceneId: track.sceneId, tracks: 1, items: track.queue.length }
  }
}

export const refusePastLimits = ({ getState }) => next => action => {
  const added = ADDITIONS[action.type]?.(getState(), action.payload)
  const detail = added && getLimitProblem(getState(), added)
  if (!detail) return next(action)
  return next(noticeActions.showError(`Can't add another ${added.scenes ? 'scene' : 'track'}`, { detail }))
}
