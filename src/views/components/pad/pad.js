import { useRef, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'

import Backdrop from './backdrop'
import Dots from './dots'
import { toCircle } from './geometry'
import Handle from './handle'
import Labels from './labels'
import Rays from './rays'
import useLiveSpots from './use-live-spots'
import usePadGestures from './use-pad-gestures'

// `looks` are [{ id, name, color, mode, isSounding, isMissing }], and `spots` are { [id]: { x, y, distance } }.
// They are apart because only the spots change during a drag.
export default function Pad ({ size, looks, spots: storedSpots, onMove }) {
  const viewRef = useRef()
  const [selectedId, setSelectedId] = useState(null)
  const { spots, move } = useLiveSpots(storedSpots, onMove)
  const gesture = usePadGestures({ viewRef, size, spots, move, onSelect: setSelectedId })

  const circles = useDerivedValue(() => {
    const all = spots.value
    return Object.fromEntries(Object.keys(all).map(id => [id, toCircle(all[id], size)]))
  })

  return (
    <GestureDetector gesture={gesture}>
      <View ref={viewRef} testID='pad' role='group' aria-label='Pad' collapsable={false} style={{ width: size, height: size }}>
        <Backdrop size={size} />
        <Rays size={size} looks={looks} circles={circles} />
        <Dots size={size} looks={looks} circles={circles} selectedId={selectedId} />
        <Labels size={size} looks={looks} circles={circles} selectedId={selectedId} selectedDistance={storedSpots[selectedId]?.distance} />
        {looks.map(({ id, name }) => (
          <Handle key={id} trackId={id} name={name} {...storedSpots[id]} size={size} onMove={onMove} onSelect={setSelectedId} />
        ))}
      </View>
    </GestureDetector>
  )
}
