/* global cancelAnimationFrame, requestAnimationFrame */
import { useMemo, useState } from 'react'

// Gathers the moves of every finger into one change a frame.
function gatherChanges (onChange, setHeldBands) {
  let waiting = null
  let frame
  let continuesDrag = false

  function flush () {
    if (!waiting) return
    cancelAnimationFrame(frame)
    onChange(waiting, { continuesDrag })
    waiting = null
    continuesDrag = true
  }

  return {
    hold (band) {
      continuesDrag = false
      setHeldBands(held => [...held, band])
    },
    move (band, db) {
      if (!waiting) frame = requestAnimationFrame(flush)
      waiting = { ...waiting, [band]: db }
    },
    release (band) {
      flush()
      setHeldBands(held => held.filter(other => other !== band))
    },
    set (band, db) {
      flush()
      onChange({ [band]: db })
    }
  }
}

export default function useBandChanges (onChange) {
  const [heldBands, setHeldBands] = useState([])
  const changes = useMemo(() => gatherChanges(onChange, setHeldBands), [onChange])
  return { heldBands, changes }
}
