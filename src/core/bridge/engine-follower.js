import { getPositionMs } from '@core/positions'
import { getSleepFade } from '@core/sleep-timer'
import { getListenerYawRad, getSoundingIds } from '@core/transport'
import { syncTrack } from '@engine/sync-track'
import { getLiveMix } from './selectors'

// Remembers what the engine has been told, and tells it only what has changed since.
export class EngineFollower {
  tracks = new Map()
  playingIds = new Set()
  told = { yawRad: 0, sleepFade: null }

  constructor (engine, reportPosition) {
    this.engine = engine
    this.reportPosition = reportPosition
  }

  // Pausing comes first and playing last, so that nothing is heard with another scene's level or a lifted fade.
  // A call that throws is not made again, and those after it are made at the next action.
  follow (state) {
    const { engine, told } = this
    const soundingIds = getSoundingIds(state)
    this.pauseAllBut(soundingIds)

    const { masterVolume, tracks } = getLiveMix(state)
    if (tracks !== told.tracks) this.followTracks(tracks, state)
    told.tracks = tracks
    this.tell('masterVolume', masterVolume, gain => engine.setMasterGain(gain))
    this.tell('yawRad', getListenerYawRad(state), yawRad => engine.setListenerYaw(yawRad))
    this.tell('sleepFade', getSleepFade(state), fade => engine.setSleepFade(fade))
    for (const trackId of soundingIds) this.play(trackId)
  }

  tell (field, value, send) {
    if (value === this.told[field]) return
    this.told[field] = value
    send(value)
  }

  followTracks (tracks, state) {
    const trackIds = new Set(tracks.map(({ id }) => id))
    for (const trackId of this.tracks.keys()) {
      if (!trackIds.has(trackId)) this.unload(trackId)
    }
    for (const track of tracks) {
      const previous = this.tracks.get(track.id)
      if (track === previous) continue
      this.tracks.set(track.id, track)
      syncTrack(this.engine, track, previous)
      if (!previous) this.seek(track.id, getPositionMs(state, track.id))
    }
  }

  seek (trackId, positionMs) {
    if (!this.tracks.has(trackId) || !Number.isFinite(positionMs)) return
    this.engine.seek(trackId, positionMs)
    this.reportPosition(trackId)
  }

  skipAll (byMs) {
    for (const trackId of this.playingIds) this.seek(trackId, this.engine.positionMs(trackId) + byMs)
  }

  play (trackId) {
    if (this.playingIds.has(trackId) || !this.tracks.has(trackId)) return
    this.playingIds.add(trackId)
    this.engine.play(trackId)
    this.reportPosition(trackId)
  }

  pause (trackId) {
    if (this.playingIds.delete(trackId)) this.engine.pause(trackId)
  }

  pauseAllBut (soundingIds) {
    for (const trackId of this.playingIds) {
      if (!soundingIds.has(trackId)) this.pause(trackId)
    }
  }

  // Pausing reports the exact position, which the scene keeps for when it is opened again.
  unload (trackId) {
    this.pause(trackId)
    this.engine.unload(trackId)
    this.tracks.delete(trackId)
  }

  // A restored track may have the id of a loaded one, and yet a position of its own.
  forgetTracks () {
    for (const trackId of this.tracks.keys()) this.engine.unload(trackId)
    this.tracks.clear()
    this.playingIds.clear()
    this.told.tracks = null
  }
}
