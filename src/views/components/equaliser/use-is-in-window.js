import { useEffect, useState } from 'react'

import { useScreen } from '@styles'

const LOOK_INTERVAL_MS = 500

// React Native tells a view nothing when it is scrolled away, so it has to look.
export default function useIsInWindow (viewRef, isLooking) {
  const [isInWindow, setInWindow] = useState(true)
  const { height: windowHeight } = useScreen()

  useEffect(() => {
    if (!isLooking) return
    const note = (x, y, width, height) => setInWindow(y + height > 0 && y < windowHeight)
    const look = () => viewRef.current?.measureInWindow(note)
    look()
    const timer = setInterval(look, LOOK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [viewRef, isLooking, windowHeight])

  return isInWindow
}
