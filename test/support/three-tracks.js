/* eslint-env jest */
// For the transport's tests: a scene of a, b and c, which last 60, 20 and 5 seconds.
import { getPositionMs } from '@core/positions'
import { getSoundingIds } from '@core/transport'
import { launchWithTracks } from './app-store'

export const launchThreeTracks = () => launchWithTracks({ durationMs: 60000 }, { durationMs: 20000 }, { durationMs: 5000 })

// The store and the engine must say the same.
export function playingIn (app) {
  expect([...app.get(getSoundingIds)].sort()).toEqual(app.engine.playingIds().sort())
  return app.engine.playingIds()
}

export const flagsIn = app => app.tracks.map(({ playing }) => playing)

export const positionsIn = app => app.trackIds.map(id => app.get(getPositionMs, id))
