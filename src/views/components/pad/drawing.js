import { Canvas, Group } from '@shopify/react-native-skia'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@styles'

import { Head, Rings } from './backdrop'
import { Dot, Ray } from './dot'

// Positions come through the shared value `circles`, so a drag repaints the canvas without a render.
function Drawing ({ size, looks, circles, selectedId }) {
  // Context does not cross into a Skia canvas.
  const theme = useTheme()
  const toCentre = [{ translateX: size / 2 }, { translateY: size / 2 }]
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace='srgb' style={{ width: size, height: size }}>
        <Group transform={toCentre}><Rings size={size} theme={theme} /></Group>
        {looks.map(look => look.mode === 'spatial' && <Ray key={look.id} look={look} circles={circles} size={size} />)}
        <Group transform={toCentre}><Head size={size} theme={theme} /></Group>
        {looks.map(look => <Dot key={look.id} look={look} circles={circles} isSelected={look.id === selectedId} theme={theme} />)}
      </Canvas>
    </View>
  )
}

export default memo(Drawing)

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' }
})
