// Only the selected dot ever moves. It has layers of its own, so that a drag or a pinch repaints none of the others.
import { Canvas } from '@shopify/react-native-skia'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { shallowEqual } from 'react-redux'

import { TRACK_RANGES } from '@core/tracks'
import { useTheme } from '@styles'

import { Dot, DotNumber, GLOW_SCALE } from './dot'
import Follower from './follower'
import { dotRadius, RADIUS_AT_ONE_METRE } from './geometry'
import { DistanceTag, Label } from './label'
import { Pin, Ray } from './lines'

function dotTransform (x, y, distance, frame) {
  'worklet'
  return [{ translateX: x }, { translateY: y }, { scale: dotRadius(distance, frame) / RADIUS_AT_ONE_METRE }]
}

const isDrawnAlike = (a, b) =>
  a.look === b.look && a.pin === b.pin && a.spot.distance === b.spot.distance && shallowEqual(a.label, b.label)
const hasSameDot = (a, b) => a.frame === b.frame && isDrawnAlike(a.dot, b.dot)
const hasSameDots = (a, b) => a.frame === b.frame && a.dots.length === b.dots.length &&
  a.dots.every((dot, index) => isDrawnAlike(dot, b.dots[index]))

const Layer = ({ children }) => <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>

export const RestingDots = memo(function RestingDots ({ dots, frame }) {
  const theme = useTheme()
  return (
    <Layer>
      {dots.map(dot => dot.isAside && <Pin key={dot.id} dot={dot} frame={frame} />)}
      {dots.map(dot => <Label key={dot.id} dot={dot} frame={frame} />)}
      <Canvas colorSpace='srgb' style={{ width: frame.width, height: frame.height }}>
        {dots.map(({ id, look, spot, x, y }) => (
          <Dot key={id} look={look} transform={dotTransform(x, y, spot.distance, frame)} theme={theme} />
        ))}
      </Canvas>
      {dots.map(dot => <DotNumber key={dot.id} dot={dot} frame={frame} />)}
      {dots.map(dot => <DistanceTag key={dot.id} dot={dot} frame={frame} />)}
    </Layer>
  )
}, hasSameDots)

// Under the other dots' labels, which a line would strike through.
export const SelectedLines = memo(function SelectedLines (props) {
  const { id, look, isAside } = props.dot
  return (
    <Layer key={id}>
      {look.mode === 'spatial' && <Ray {...props} />}
      {isAside && <Pin {...props} />}
    </Layer>
  )
}, hasSameDot)

// A drag moves its small canvas and repaints nothing.
// The canvas is kept from dot to dot, as a new one is slow to start.
export const SelectedDot = memo(function SelectedDot (props) {
  const theme = useTheme()
  const { dot: { id, look, spot: { distance } }, live, frame } = props
  const reach = Math.ceil(GLOW_SCALE * dotRadius(TRACK_RANGES.distance.min, frame))
  // A number that has not changed wakes nothing.
  const liveDistance = useDerivedValue(() => live.value?.id === id ? live.value.spot.distance : distance)
  const transform = useDerivedValue(() => dotTransform(reach, reach, liveDistance.value, frame))
  return (
    <Layer>
      <Label key={`label ${id}`} {...props} isSelected />
      <Follower {...props} style={{ top: -reach, left: -reach }}>
        <Canvas colorSpace='srgb' style={{ width: 2 * reach, height: 2 * reach }}>
          <Dot look={look} transform={transform} theme={theme} />
        </Canvas>
      </Follower>
      <DotNumber key={`number ${id}`} {...props} />
      <DistanceTag key={`tag ${id}`} {...props} />
    </Layer>
  )
}, hasSameDot)

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' }
})
