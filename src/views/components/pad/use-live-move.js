import { useCallback, useEffect, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

// Gives the worklet `move(dot, isHeld)`, whose dot shows at once through the shared value `live`, and reaches `onMove`
// on the next frame. `live` is emptied once the dot is let go and the store has it: any sooner, and the store's
// slightly older answers would pull the dot back from under the finger. `held` is the dot in the hand, for a render.
export default function useLiveMove (onMove) {
  const live = useSharedValue(null)
  const moveCount = useSharedValue(0)
  const [delivered, setDelivered] = useState(null)
  const waiting = useRef([])

  const deliverNextFrame = useCallback(next => {
    if (waiting.current.push(next) > 1) return
    globalThis.requestAnimationFrame(() => {
      const moves = waiting.current.splice(0)
      new Map(moves.map(({ dot }) => [dot.id, dot.spot])).forEach((spot, trackId) => onMove(trackId, spot))
      setDelivered(moves.at(-1))
    })
  }, [onMove])

  useEffect(() => {
    if (!delivered || delivered.isHeld) return
    const { count } = delivered
    scheduleOnUI(() => {
      'worklet'
      if (moveCount.value === count) live.value = null
    })
  }, [delivered, moveCount, live])

  const move = useCallback((dot, isHeld) => {
    'worklet'
    moveCount.value += 1
    live.value = dot
    scheduleOnRN(deliverNextFrame, { dot, isHeld, count: moveCount.value })
  }, [moveCount, live, deliverNextFrame])

  return { live, move, held: delivered?.isHeld ? delivered.dot : null }
}
