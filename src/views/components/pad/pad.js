import { useMemo, useRef } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { useScreen } from '@styles'

import Backdrop from './backdrop'
import { frameOf } from './geometry'
import Handle from './handle'
import { RestingDots, SelectedDot, SelectedLines } from './layers'
import useDots from './use-dots'
import useLiveMove from './use-live-move'
import usePadGestures from './use-pad-gestures'

// `looks` are [{ id, number, name, shortName, nameWidth, color, mode, isHeard, isDimmed }], and `spots` are
// [{ x, y, distance }] in the same order. They are apart because only the spots change during a drag.
export default function Pad ({ width, height, looks, spots, selectedId, onMove, onSelect }) {
  const viewRef = useRef()
  const { textScale } = useScreen()
  const frame = useMemo(() => frameOf(width, height, textScale), [width, height, textScale])
  const { live, move, held } = useLiveMove(onMove)
  const dots = useDots({ looks, spots, held, frame })
  const gesture = usePadGestures({ viewRef, frame, dots, selectedId, isHeld: held !== null, live, move, onSelect })
  const selected = dots.find(({ id }) => id === selectedId)

  return (
    <GestureDetector gesture={gesture}>
      <View ref={viewRef} testID='pad' role='group' aria-label='Pad' collapsable={false} style={{ width, height }}>
        <Backdrop frame={frame} />
        {selected && <SelectedLines dot={selected} live={live} frame={frame} />}
        <RestingDots dots={dots.filter(dot => dot !== selected)} frame={frame} />
        {selected && <SelectedDot dot={selected} live={live} frame={frame} />}
        {dots.map(({ id, look, spot, x, y }) => (
          <Handle key={id} trackId={id} name={look.name} {...spot} left={x} top={y} {...{ onMove, onSelect }} />
        ))}
      </View>
    </GestureDetector>
  )
}
