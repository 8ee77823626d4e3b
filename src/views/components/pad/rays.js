import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { withAlpha } from '@styles'

import { drawingScale, HEAD_RADIUS } from './geometry'
import useCirclePart from './use-circle-part'

// The line along which a spatial track is heard, from the edge of the head to its dot.
// It is a view as long as the pad is wide, turned and shortened, so that a drag repaints no canvas for it.
function Ray ({ look, circles, size }) {
  const x = useCirclePart(circles, look.id, 'x')
  const y = useCirclePart(circles, look.id, 'y')
  const headRadius = HEAD_RADIUS * drawingScale(size)
  const placement = useAnimatedStyle(() => {
    const dx = x.value - size / 2
    const dy = y.value - size / 2
    const length = Math.max(0, Math.hypot(dx, dy) - headRadius)
    return { transform: [{ rotate: `${Math.atan2(dy, dx)}rad` }, { translateX: headRadius + length / 2 }, { scaleX: length / size }] }
  })
  return <Animated.View style={[styles.ray, { width: size, backgroundColor: withAlpha(look.color, look.isSounding ? 0.5 : 0.25) }, placement]} />
}

function Rays ({ looks, ...props }) {
  return (
    <View aria-hidden style={styles.layer}>
      {looks.map(look => look.mode === 'spatial' && <Ray key={look.id} look={look} {...props} />)}
    </View>
  )
}

export default memo(Rays)

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  ray: { position: 'absolute', top: '50%', height: 1, marginTop: -0.5 }
})
