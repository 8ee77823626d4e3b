import { PixelRatio, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

const PIXELS_A_POINT = PixelRatio.get()

// Between two pixels, text and a canvas would blur.
function onPixel (points) {
  'worklet'
  return Math.round(points * PIXELS_A_POINT) / PIXELS_A_POINT
}

export function atPoint ({ x, y }) {
  'worklet'
  return { transform: [{ translateX: onPixel(x) }, { translateY: onPixel(y) }] }
}

function LiveFollower ({ dot: { id, x, y, pin }, live, frame, placeOf, style, ...props }) {
  const placement = useAnimatedStyle(() => placeOf(live.value?.id === id ? live.value : { x, y, pin }, frame))
  return <Animated.View {...props} style={[style, placement]} />
}

// A view that the worklet `placeOf(dot, frame)` places. Given `live`, it follows a finger without a render.
export default function Follower ({ dot, live, frame, placeOf = atPoint, style, ...props }) {
  return live
    ? <LiveFollower {...props} dot={dot} live={live} frame={frame} placeOf={placeOf} style={[styles.origin, style]} />
    : <View {...props} style={[styles.origin, style, placeOf(dot, frame)]} />
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: 0 }
})
