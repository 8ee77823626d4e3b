import { useEffect, useReducer } from 'react'
import { useSelector } from 'react-redux'

import { getIsInBackground } from '@core/lifecycle'

const SECOND_MS = 1000

// What is left of a running sleep timer, in whole seconds and as a share. It redraws once a second, while in view.
export default function useCountdown ({ startedAtMs, endsAtMs }) {
  const [, redraw] = useReducer(count => count + 1, 0)
  const isHidden = useSelector(getIsInBackground)
  const exactMs = Math.max(0, endsAtMs - Date.now())

  useEffect(() => {
    if (exactMs === 0 || isHidden) return
    const timeout = setTimeout(redraw, exactMs % SECOND_MS || SECOND_MS)
    return () => clearTimeout(timeout)
  })

  return {
    leftMs: Math.ceil(exactMs / SECOND_MS) * SECOND_MS,
    leftFraction: Math.min(1, exactMs / (endsAtMs - startedAtMs))
  }
}
