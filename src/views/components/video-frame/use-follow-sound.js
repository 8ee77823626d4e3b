import { useEffect, useRef } from 'react'

const TOLERANCE_MS = 200
const JUMP_MS = 2000
// A seek takes time itself. Without a rest after each, a slow phone would seek for ever and show nothing.
const REST_MS = 2000

// The player has no outside clock, so each of the engine's position reports is compared with its own.
// `offsetMs` is null while there is no picture to move.
export default function useFollowSound (playerRef, offsetMs) {
  const soughtAtMs = useRef(0)

  useEffect(() => {
    if (offsetMs === null) return
    playerRef.current?.getCurrentPosition().then(pictureSec => {
      const isResting = Date.now() - soughtAtMs.current < REST_MS
      if (Math.abs(pictureSec * 1000 - offsetMs) <= (isResting ? JUMP_MS : TOLERANCE_MS)) return
      soughtAtMs.current = Date.now()
      playerRef.current?.seek(offsetMs / 1000)
    }, () => {}) // the player has gone meanwhile
  }, [playerRef, offsetMs])
}
