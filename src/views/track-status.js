import { getIsTrackPlayable } from '@core/queue'
import { getMixTrack } from '@core/tracks'
import { getIsTrackFinished, getIsTrackSounding, getSoloTrackId } from '@core/transport'

// What a track is doing, in one word. A 'ready' track is in the mix and waits for master play; an 'off' one is not.
// A 'muted' one runs on while another is heard alone.
export function getTrackStatus (state, trackId) {
  if (!getIsTrackPlayable(state, trackId)) return 'missing'
  if (getIsTrackSounding(state, trackId)) return (getSoloTrackId(state) ?? trackId) === trackId ? 'playing' : 'muted'
  if (!getMixTrack(state, trackId).playing) return 'off'
  return getIsTrackFinished(state, trackId) ? 'finished' : 'ready'
}

// A track is drawn lit while it is heard, or would be at master play.
export const isLitStatus = status => status === 'playing' || status === 'ready'
