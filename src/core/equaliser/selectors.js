import { getSettings } from '@core/settings'
import { getMixTrack } from '@core/tracks'
import { isFlat } from '@engine/equaliser'

export const getOwnPresets = state => getSettings(state).eqPresets

// What undo would bring back, or undefined.
export const getEarlierSetting = (state, trackId) => state.equaliser.get(trackId)?.last()

// The five values while they change the sound; otherwise null.
export function getHeardBands (state, trackId) {
  const track = getMixTrack(state, trackId)
  return track && !track.eqBypassed && !isFlat(track.eq) ? track.eq : null
}
