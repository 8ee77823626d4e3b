import { useEffect, useRef } from 'react'

import { clamp } from '@core/utils'

// Above normal speed both grow with it, as the age of a position report counts for more.
const TOLERANCE_MS = 200
const JUMP_MS = 2000
// A player reports where it is going while it seeks, so small errors are not judged until it has had time to arrive.
const REST_MS = 2000

// The player has no outside clock, so each of the engine's position reports is compared with its own.
// `offsetMs` is null while there is no picture to move.
export default function useFollowSound (playerRef, offsetMs, speed) {
  const lastSeek = useRef({ atMs: 0, leadMs: 0 })

  useEffect(() => {
    if (offsetMs === null) return
    playerRef.current?.getCurrentPosition().then(pictureSec => {
      const behindMs = (offsetMs - pictureSec * 1000) / Math.max(1, speed)
      const isJump = Math.abs(behindMs) > JUMP_MS
      const sinceSeekMs = Date.now() - lastSeek.current.atMs
      if (Math.abs(behindMs) <= TOLERANCE_MS || (sinceSeekMs < REST_MS && !isJump)) return

      // The sound moves on during a seek. If the last one fell short, this one aims that much further ahead.
      const shortfallMs = !isJump && sinceSeekMs < 2 * REST_MS ? behindMs : 0
      const leadMs = clamp(lastSeek.current.leadMs + shortfallMs, 0, JUMP_MS / 2)
      lastSeek.current = { atMs: Date.now(), leadMs }
      playerRef.current?.seek((offsetMs + leadMs * Math.max(1, speed)) / 1000)
    }, () => {}) // the player has gone meanwhile
  }, [playerRef, offsetMs, speed])
}
