import { Canvas, Circle, Group, Oval, Path, RoundedRect } from '@shopify/react-native-skia'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { useTheme } from '@styles'

import { HEAD_RADIUS } from './geometry'

const CORNERS = [[1, 1], [1, -1], [-1, 1], [-1, -1]]
const MARK_LENGTH = 9

// `count` strokes that point away from the head, from one radius to another.
const strokesPath = (count, from, to) => Array.from({ length: count }, (_, index) => {
  const [x, y] = [Math.sin, Math.cos].map(part => part(2 * Math.PI * index / count))
  return `M${from * x} ${from * y}L${to * x} ${to * y}`
}).join('')

// The corner marks show that the whole square can be used, and not only the circle.
const cornersPath = radius => CORNERS
  .map(([x, y]) => `M${x * (radius - MARK_LENGTH)} ${y * radius}H${x * radius}V${y * (radius - MARK_LENGTH)}`)
  .join('')

// It shows direction alone. Rings would pass for distance, and a dot beside the head can be 5 m away.
function Compass ({ radius, headRadius, theme }) {
  return (
    <>
      <Circle cx={0} cy={0} r={radius} color={theme.text} opacity={0.025} />
      <Group style='stroke' strokeWidth={1}>
        <Path path={strokesPath(12, 1.5 * headRadius, radius)} color={theme.hairline} opacity={0.5} />
        <Path path={strokesPath(4, 1.5 * headRadius, radius)} color={theme.hairline} />
        <Path path={strokesPath(72, radius - MARK_LENGTH / 2, radius) + cornersPath(radius)} color={theme.faint} />
        <Path path={strokesPath(12, radius - MARK_LENGTH, radius)} color={theme.outline} />
      </Group>
    </>
  )
}

// A head in headphones, from above, with its nose to the front.
function Head ({ scale, theme }) {
  return (
    <Group transform={[{ scale }]}>
      <Path path='M-5 -15Q-2 -23 0 -23Q2 -23 5 -15Z' color={theme.outline} />
      <Oval x={-15} y={-17.5} width={30} height={35} color={theme.faint} />
      <Oval x={-15} y={-17.5} width={30} height={35} color={theme.outline} style='stroke' strokeWidth={1.25} />
      <Path path='M-17 0Q0 4 17 0' color={theme.text} style='stroke' strokeWidth={3.5} />
      <RoundedRect x={-22} y={-9} width={7.5} height={18} r={3.75} color={theme.text} />
      <RoundedRect x={14.5} y={-9} width={7.5} height={18} r={3.75} color={theme.text} />
    </Group>
  )
}

// All that stands still, on a canvas of its own so that a drag does not repaint it.
function Backdrop ({ frame: { width, height, centre, travel, headScale, maxTextScale, captions } }) {
  // Context does not cross into a Skia canvas.
  const theme = useTheme()
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace='srgb' style={{ width, height }}>
        <Group transform={[{ translateX: centre.x }, { translateY: centre.y }]}>
          <Compass radius={travel} headRadius={HEAD_RADIUS * headScale} theme={theme} />
          <Head scale={headScale} theme={theme} />
        </Group>
      </Canvas>
      {['Front', 'Behind'].map((caption, index) => (
        <View key={caption} style={[styles.caption, { top: captions[index].top }]}>
          <Text variant='label' tone='muted' maxFontSizeMultiplier={maxTextScale}>{caption}</Text>
        </View>
      ))}
    </View>
  )
}

export default memo(Backdrop)

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  caption: { position: 'absolute', left: 0, right: 0, alignItems: 'center' }
})
