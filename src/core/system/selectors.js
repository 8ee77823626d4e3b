import { createSelector, createStructuredSelector } from 'reselect'
import { getIsAnyJobRunning, getJobTitle } from '@core/jobs'
import { getActiveSceneName } from '@core/scenes'
import { getSettings } from '@core/settings'
import { getActiveTrackIds } from '@core/tracks'
import { getIsInterrupted, getIsSounding } from '@core/transport'
import { getMixingSideEffect } from '@platform/system/audio-session'
import { listMissingFeatures } from '@platform/system/capabilities'

const HEAD_TRACKING = {
  ready: { isAvailable: true, reason: 'Spatial tracks stay in place as you turn your head.' },
  unasked: { isAvailable: true, reason: 'Needs earphones with motion sensors, and asks for motion access.' },
  unconfirmed: { isAvailable: true, reason: 'Needs earphones with motion sensors, such as AirPods Pro.' },
  'no-earphones': { isAvailable: false, reason: 'No earphones with motion sensors found, such as AirPods Pro.' },
  denied: { isAvailable: false, reason: 'Allow Motion & Fitness for this app in the system’s settings.' },
  unsupported: { isAvailable: false, reason: 'Android does not let apps read the motion of earphones.' },
  browser: { isAvailable: false, reason: 'A browser cannot read the motion of earphones.' },
  'not-built': { isAvailable: false, reason: 'Not available in this build of the app.' }
}

const getMixWithOthers = state => getSettings(state).mixWithOthers

// For Settings: `isAvailable`, and a `reason` to show either way.
export const getHeadTracking = state => HEAD_TRACKING[state.system.headTrackingStatus]

// For Settings: what "Play alongside other apps" costs on this system.
export const getMixingNote = () => getMixingSideEffect()

// Null unless the app was built without its native module.
export function getMissingFeaturesNote () {
  const features = listMissingFeatures()
  return features.length ? `Not available in this build of the app: ${features.join(' and ')}.` : null
}

export const getWantsHeadTracking = state => getSettings(state).headTracking

// The sensors are started without earphones too, so that putting them in is enough.
export const getShouldTrackYaw = state => getWantsHeadTracking(state) && getIsSounding(state) &&
  ['ready', 'unasked', 'unconfirmed', 'no-earphones'].includes(state.system.headTrackingStatus)

export const getSession = createStructuredSelector({
  mixWithOthers: getMixWithOthers,
  activity: state => getIsSounding(state) ? 'playing' : getIsInterrupted(state) ? 'interrupted' : 'resting'
})

export const getWork = createStructuredSelector({ isPlaying: getIsSounding, hasJob: getIsAnyJobRunning })

const getWantsControls = state => state.system.wantsControls
const getTrackCount = state => getActiveTrackIds(state).length

// Shown during a job too, even with no scene: on Android an app with no notification is frozen in the background.
export const getLockScreen = createSelector(
  [getWantsControls, getActiveSceneName, getTrackCount, getIsSounding, getJobTitle, getMixWithOthers],
  (wantsControls, sceneName, trackCount, isPlaying, jobTitle, mixWithOthers) => {
    if (!jobTitle && !(wantsControls && trackCount)) return null
    const subtitle = jobTitle ?? `${trackCount} ${trackCount === 1 ? 'track' : 'tracks'}`
    return { title: sceneName ?? 'No scene', subtitle, isPlaying, mixWithOthers }
  }
)
