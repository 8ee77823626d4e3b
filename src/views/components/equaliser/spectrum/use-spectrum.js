import { useEffect, useMemo, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { shallowEqual } from 'react-redux'

import { SpectrumAnalysis } from '@core/equaliser'
import { useMeters } from '@views/meters'

import { NO_LINES, linesOf } from './lines'

// Listens to `track` and `other`, either of which may be null. While not `isMetering` it keeps what it has heard.
// `lines` is a shared value, so that a reading repaints the canvas without a render.
export default function useSpectrum (track, other, isMetering) {
  const meters = useMeters()
  const lines = useSharedValue(NO_LINES)
  const [covered, setCovered] = useState(null)
  const [trackId, otherId] = [track?.id, other?.id]

  const { analysis, show } = useMemo(() => {
    const analysis = new SpectrumAnalysis({ isComparing: Boolean(otherId) })
    let lastCovered
    function show () {
      const { covered = null, ...levels } = trackId ? analysis.read() : {}
      lines.set(trackId ? linesOf(levels) : NO_LINES)
      if (!shallowEqual(covered, lastCovered)) setCovered(covered)
      lastCovered = covered
    }
    return { analysis, show }
  }, [lines, trackId, otherId])

  useEffect(() => {
    if (track) analysis.own.follow(track)
    if (other) analysis.other.follow(other)
    show()
  }, [analysis, show, track, other])

  useEffect(() => {
    if (!isMetering || !otherId) return
    return meters.watchSpectrum(otherId, (midDb, sideDb) => analysis.other.hear(midDb, sideDb))
  }, [analysis, isMetering, meters, otherId])

  useEffect(() => {
    if (!isMetering || !trackId) return
    return meters.watchSpectrum(trackId, (midDb, sideDb) => {
      analysis.own.hear(midDb, sideDb)
      show()
    })
  }, [analysis, isMetering, meters, show, trackId])

  return { lines, covered }
}
