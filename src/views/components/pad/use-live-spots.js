import { useCallback, useEffect, useRef, useState } from 'react'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

// Gives the spots to draw, as a shared value, and a worklet `move(trackId, spot)`.
// A move shows at once, and reaches `onMove` on the next frame. Until the store has it, it overrides the stored
// spot: otherwise the store's slightly older answers would pull the dot back from under the finger.
export default function useLiveSpots (storedSpots, onMove) {
  const stored = useSharedValue(storedSpots)
  const latestMove = useSharedValue(null)
  const moveCount = useSharedValue(0)
  const [deliveredCount, setDeliveredCount] = useState(0)
  const waiting = useRef(null)

  const deliverNextFrame = useCallback(({ trackId, spot, count }) => {
    if (!waiting.current) {
      waiting.current = { spots: new Map() }
      globalThis.requestAnimationFrame(() => {
        const { spots, count } = waiting.current
        waiting.current = null
        spots.forEach((spot, trackId) => onMove(trackId, spot))
        setDeliveredCount(count)
      })
    }
    waiting.current.spots.set(trackId, spot)
    waiting.current.count = count
  }, [onMove])

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet'
      stored.value = storedSpots
      if (latestMove.value?.count === deliveredCount) latestMove.value = null
    })
  }, [storedSpots, deliveredCount, stored, latestMove])

  const move = useCallback((trackId, spot) => {
    'worklet'
    moveCount.value += 1
    const next = { trackId, spot, count: moveCount.value }
    latestMove.value = next
    scheduleOnRN(deliverNextFrame, next)
  }, [moveCount, latestMove, deliverNextFrame])

  const spots = useDerivedValue(() => {
    const latest = latestMove.value
    return latest ? { ...stored.value, [latest.trackId]: latest.spot } : stored.value
  })

  return { spots, move }
}
