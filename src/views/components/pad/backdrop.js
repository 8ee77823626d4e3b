import { Circle, Group, Oval, Path, RoundedRect } from '@shopify/react-native-skia'

import { drawingScale, travel } from './geometry'

const RING_SHARES = [1 / 3, 2 / 3, 1]
const TICK_COUNT = 72
const TICKS_A_SECTOR = 6
const CORNERS = [[1, 1], [1, -1], [-1, 1], [-1, -1]]

export const HEAD_SIZE = 46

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

// Both of these draw round the origin.
export function Rings ({ size, theme }) {
  const radius = travel(size)
  return (
    <Group style='stroke' strokeWidth={1}>
      <Path path={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} color={theme.hairline} />
      {RING_SHARES.map(share => <Circle key={share} cx={0} cy={0} r={radius * share} color={theme.hairline} />)}
      <Path path={ticksPath(radius) + cornersPath(radius)} color={theme.rail} />
    </Group>
  )
}

// A head in headphones, from above, with its nose to the front.
export function Head ({ size, theme }) {
  return (
    <Group transform={[{ scale: drawingScale(size) }]}>
      <Path path='M-5 -15Q-2 -23 0 -23Q2 -23 5 -15Z' color={theme.outline} />
      <Oval x={-15} y={-17.5} width={30} height={35} color={theme.rail} />
      <Oval x={-15} y={-17.5} width={30} height={35} color={theme.outline} style='stroke' strokeWidth={1.25} />
      <Path path='M-17 0Q0 4 17 0' color={theme.text} style='stroke' strokeWidth={3.5} />
      <RoundedRect x={-22} y={-9} width={7.5} height={18} r={3.75} color={theme.text} />
      <RoundedRect x={14.5} y={-9} width={7.5} height={18} r={3.75} color={theme.text} />
    </Group>
  )
}
