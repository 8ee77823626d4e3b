/* global cancelAnimationFrame, requestAnimationFrame */
import { useEffect, useMemo, useState } from 'react'

import { REST_MS } from './drag'

// Gathers the moves of every finger into one change a frame.
function gatherChanges ({ dragBands, finishRun, stepBand }, select, setHeldBands) {
  const held = new Set()
  const delays = new Map()
  let waiting = null
  let frame

  function flush () {
    cancelAnimationFrame(frame)
    if (waiting) dragBands(waiting)
    waiting = null
  }

  // What may be a flick is not heard until the finger slows or stops, so that a flick is never heard at all.
  function move (band, db, mayBeFlick) {
    clearTimeout(delays.get(band))
    if (mayBeFlick) {
      delays.set(band, setTimeout(() => move(band, db), REST_MS))
    } else {
      if (!waiting) frame = requestAnimationFrame(flush)
      waiting = { ...waiting, [band]: db }
    }
  }

  return {
    select,
    move,
    hold (band) {
      setHeldBands([...held.add(band)])
    },
    release (band, db) {
      move(band, db)
      flush()
      held.delete(band)
      if (!held.size) finishRun()
      setHeldBands([...held])
    },
    step (band, steps) {
      select(band)
      stepBand(band, steps)
    },
    close () {
      delays.forEach(timer => clearTimeout(timer))
      flush()
      finishRun()
    }
  }
}

export default function useBandChanges (commands, onSelect) {
  const [heldBands, setHeldBands] = useState([])
  const changes = useMemo(() => gatherChanges(commands, onSelect, setHeldBands), [commands, onSelect])
  useEffect(() => changes.close, [changes])
  return { heldBands, changes }
}
