import { useState } from 'react'

import { exportDurationMs } from '@core/export'

const DEFAULT_MINUTES = '10'

// The form's state. `minutes` is null for the longest track, and `durationMs` is null while the choice makes no sense.
export default function useLength (longestMs) {
  const [wantsCustom, setWantsCustom] = useState(false)
  const [minutesText, setMinutesText] = useState(DEFAULT_MINUTES)
  const isCustom = wantsCustom || longestMs === null
  const typedMinutes = /^\s*\d+\s*$/.test(minutesText) ? Number(minutesText) : NaN
  const minutes = isCustom ? typedMinutes : null
  const durationMs = exportDurationMs(minutes, longestMs)
  return { isCustom, minutes, minutesText, durationMs, setWantsCustom, setMinutesText }
}
