import { Canvas, Circle, Group, Oval, Path, RoundedRect } from '@shopify/react-native-skia'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { useTheme } from '@styles'

import { drawingScale, HEAD_RADIUS, travel } from './geometry'
import { boxAround } from './place-labels'

const RING_SHARES = [1 / 3, 2 / 3, 1]
const TICK_COUNT = 72
const TICKS_A_SECTOR = 6
const CORNERS = [[1, 1], [1, -1], [-1, 1], [-1, -1]]
const CAPTION = { width: 48, height: 16, maxTextScale: 1.3 }

const marginOf = size => size / 2 - travel(size)

// What labels should keep off: the head and the two captions.
export function backdropBoxes (size) {
  const headSize = 2 * HEAD_RADIUS * drawingScale(size)
  return [
    boxAround(size / 2, size / 2, headSize, headSize),
    ...[marginOf(size) / 2, size - marginOf(size) / 2].map(y => boxAround(size / 2, y, CAPTION.width, CAPTION.height))
  ]
}

function ticksPath (radius) {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const angle = 2 * Math.PI * index / TICK_COUNT
    const inner = radius - (index % TICKS_A_SECTOR === 0 ? 9 : 4)
    return `M${inner * Math.sin(angle)} ${inner * Math.cos(angle)}L${radius * Math.sin(angle)} ${radius * Math.cos(angle)}`
  }).join('')
}

// The corner marks show that the whole square can be used, and not only the circle.
const cornersPath = radius => CORNERS
  .map(([x, y]) => `M${x * (radius - 9)} ${y * radius}H${x * radius}V${y * (radius - 9)}`)
  .join('')

function Rings ({ radius, theme }) {
  return (
    <>
      {RING_SHARES.map(share => <Circle key={share} cx={0} cy={0} r={radius * share} color={theme.text} opacity={0.014} />)}
      <Group style='stroke' strokeWidth={1}>
        <Path path={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} color={theme.hairline} />
        {RING_SHARES.map(share => <Circle key={share} cx={0} cy={0} r={radius * share} color={theme.hairline} />)}
        <Path path={ticksPath(radius) + cornersPath(radius)} color={theme.rail} />
      </Group>
    </>
  )
}

// A head in headphones, from above, with its nose to the front.
function Head ({ scale, theme }) {
  return (
    <Group transform={[{ scale }]}>
      <Path path='M-5 -15Q-2 -23 0 -23Q2 -23 5 -15Z' color={theme.outline} />
      <Oval x={-15} y={-17.5} width={30} height={35} color={theme.rail} />
      <Oval x={-15} y={-17.5} width={30} height={35} color={theme.outline} style='stroke' strokeWidth={1.25} />
      <Path path='M-17 0Q0 4 17 0' color={theme.text} style='stroke' strokeWidth={3.5} />
      <RoundedRect x={-22} y={-9} width={7.5} height={18} r={3.75} color={theme.text} />
      <RoundedRect x={14.5} y={-9} width={7.5} height={18} r={3.75} color={theme.text} />
    </Group>
  )
}

// All that stands still, on a canvas of its own so that a drag does not repaint it.
function Backdrop ({ size }) {
  // Context does not cross into a Skia canvas.
  const theme = useTheme()
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace='srgb' style={{ width: size, height: size }}>
        <Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
          <Rings radius={travel(size)} theme={theme} />
          <Head scale={drawingScale(size)} theme={theme} />
        </Group>
      </Canvas>
      {[['Front', 'top'], ['Behind', 'bottom']].map(([caption, edge]) => (
        <View key={caption} style={[styles.caption, { height: marginOf(size), [edge]: 0 }]}>
          <Text variant='label' tone='muted' maxFontSizeMultiplier={CAPTION.maxTextScale}>{caption}</Text>
        </View>
      ))}
    </View>
  )
}

export default memo(Backdrop)

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  caption: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' }
})
