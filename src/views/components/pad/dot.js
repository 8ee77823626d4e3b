import { Circle, Group } from '@shopify/react-native-skia'
import { StyleSheet } from 'react-native'

import Text from '@components/text'
import { useTheme } from '@styles'

import Follower from './follower'
import { RADIUS_AT_ONE_METRE as RADIUS } from './geometry'

export const GLOW_SCALE = 1.3

const RING_WIDTH = 2.5
const RING = { r: RADIUS - RING_WIDTH / 2, style: 'stroke', strokeWidth: RING_WIDTH }
const DIMMED_OPACITY = 0.4
const NUMBER_BOX = 32

// A spatial track is a disc, and a stereo one a ring. It glows while it is heard.
// The theme is a prop, because context does not cross into a Skia canvas.
export function Dot ({ look: { color, mode, isHeard, isDimmed }, transform, theme }) {
  const opacity = isDimmed ? DIMMED_OPACITY : 1
  return (
    <Group transform={transform}>
      {isHeard && <Circle cx={0} cy={0} r={RADIUS * GLOW_SCALE} color={color} opacity={0.3} />}
      <Circle cx={0} cy={0} r={RADIUS} color={theme.well} />
      {mode === 'spatial'
        ? <Circle cx={0} cy={0} r={RADIUS} color={color} opacity={opacity} />
        : <Circle cx={0} cy={0} {...RING} color={color} opacity={opacity} />}
    </Group>
  )
}

// The number that the track's row shows too. It has to fit the dot, so it keeps its size.
export function DotNumber (props) {
  const theme = useTheme()
  const { number, color, mode, isDimmed } = props.dot.look
  const ink = mode === 'spatial' ? theme.well : color
  return (
    <Follower {...props} style={styles.number}>
      <Text variant='label' maxFontSizeMultiplier={1} style={[styles.digits, { color: isDimmed ? theme.text : ink }]}>
        {number}
      </Text>
    </Follower>
  )
}

const styles = StyleSheet.create({
  number: {
    top: -NUMBER_BOX / 2,
    left: -NUMBER_BOX / 2,
    width: NUMBER_BOX,
    height: NUMBER_BOX,
    alignItems: 'center',
    justifyContent: 'center'
  },
  digits: { letterSpacing: -0.5 }
})
