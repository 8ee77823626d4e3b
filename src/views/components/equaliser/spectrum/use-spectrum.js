import { useEffect, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'

import { useScreen } from '@styles'
import { useMeters } from '@views/meters'

import { SILENT_SPECTRUM, nextSpectrum } from './spectrum'

const LOOK_INTERVAL_MS = 500

// React Native tells a view nothing when it is scrolled away, so it has to look.
function useIsInWindow (viewRef, isLooking) {
  const [isInWindow, setInWindow] = useState(true)
  const { height: windowHeight } = useScreen()

  useEffect(() => {
    if (!isLooking) return
    const look = () => viewRef.current?.measureInWindow((x, y, width, height) => setInWindow(y + height > 0 && y < windowHeight))
    look()
    const timer = setInterval(look, LOOK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [viewRef, isLooking, windowHeight])

  return isInWindow
}

// A shared value, so that a reading repaints the canvas without a render.
export default function useSpectrum (trackId, isLive, viewRef) {
  const meters = useMeters()
  const spectrum = useSharedValue(SILENT_SPECTRUM)
  const isWatched = useIsInWindow(viewRef, isLive) && isLive

  useEffect(() => {
    if (!isWatched) return
    let heights = SILENT_SPECTRUM
    const stop = meters.watchSpectrum(trackId, binsDb => {
      heights = nextSpectrum(heights, binsDb)
      spectrum.set(heights)
    })
    return () => {
      stop()
      spectrum.set(SILENT_SPECTRUM)
    }
  }, [isWatched, meters, spectrum, trackId])

  return spectrum
}
