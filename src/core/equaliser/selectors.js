import { createSelector } from 'reselect'
import { getSettings } from '@core/settings'
import { getMixTrack } from '@core/tracks'
import { visibleText } from '@core/utils'
import { isFlat, sameBands } from '@engine/equaliser'
import { History, sameSetting } from './history'
import { BUILT_IN_PRESETS } from './presets'

const NO_HISTORY = History()

// Stored data may hold a name that draws nothing.
export const getOwnPresets = createSelector(
  [state => getSettings(state).eqPresets],
  presets => presets.map(preset => visibleText(preset.name) ? preset : { ...preset, name: 'Untitled' })
)

// Of presets with equal values, it is the one last chosen or saved. Undefined if none is heard.
export function getCurrentPresetId (state, trackId) {
  const track = getMixTrack(state, trackId)
  if (!track || track.eqBypassed) return
  const presets = [...BUILT_IN_PRESETS, ...getOwnPresets(state)]
  const ids = presets.filter(({ eq }) => sameBands(eq, track.eq)).map(({ id }) => id)
  return state.equaliser.recentPresetIds.find(id => ids.includes(id)) ?? ids[0]
}

export const getHistory = (state, trackId) => state.equaliser.histories.get(trackId, NO_HISTORY)

function getHasRunChanged (state, trackId) {
  const { run } = getHistory(state, trackId)
  return Boolean(run) && !sameSetting(run.setting, getMixTrack(state, trackId))
}

export const getCanUndo = (state, trackId) =>
  getHasRunChanged(state, trackId) || getHistory(state, trackId).undo.size > 0

export const getCanRedo = (state, trackId) =>
  !getHasRunChanged(state, trackId) && getHistory(state, trackId).redo.size > 0

// The track whose spectrum is laid over this one's, or null.
export const getComparedTrack = (state, trackId) => getMixTrack(state, state.equaliser.comparedIds.get(trackId))

// The five values while they change the sound; otherwise null.
export function getHeardBands (state, trackId) {
  const track = getMixTrack(state, trackId)
  return track && !track.eqBypassed && !isFlat(track.eq) ? track.eq : null
}
