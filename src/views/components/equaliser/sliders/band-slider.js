import { memo, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { yOfDb } from '@components/equaliser-curve'
import { BAND_LIMIT_DB } from '@core/equaliser'
import { adjustableProps } from '@platform/ui/access'
import { RADIUS, TARGET_SIZE, themedStyles, withAlpha } from '@styles'

import { BANDS, speakDb } from '../band-words'
import { GLIDE, PLOT_HEIGHT } from '../plot'
import useBandGesture from './use-band-gesture'

// Apart from the handle, because a detector configures its handlers afresh whenever it is rendered.
const Grip = memo(function Grip ({ gesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
})

// A band's handle, the only part of the graph that takes a drag. It follows the finger on the UI thread,
// and the store otherwise. `note` is read out after the value.
function BandSlider ({ band, db, note, colour, isHeld, isSelected, layout: { centres, top }, changes }) {
  const styles = useStyles()
  const storedDb = useSharedValue(db)
  const shownDb = useSharedValue(db)
  const gesture = useBandGesture(band, storedDb, shownDb, changes)
  const height = useAnimatedStyle(() => ({ transform: [{ translateY: yOfDb(shownDb.get(), PLOT_HEIGHT) }] }))

  useEffect(() => {
    if (isHeld) return
    storedDb.set(db)
    shownDb.set(withTiming(db, GLIDE))
  }, [db, isHeld, shownDb, storedDb])

  const access = adjustableProps({
    label: BANDS[band].label,
    value: db,
    min: -BAND_LIMIT_DB,
    max: BAND_LIMIT_DB,
    valueText: note ? `${speakDb(db)}, ${note}` : speakDb(db),
    onStep: steps => changes.step(band, steps)
  })
  const place = { left: centres[band] - TARGET_SIZE / 2, top: top - TARGET_SIZE / 2 }
  const glow = { backgroundColor: withAlpha(colour, 0.3) }

  return (
    <Animated.View {...access} aria-orientation='vertical' style={[styles.handle, place, height]}>
      <View style={[styles.ring, isSelected && { borderColor: colour }, isHeld && glow]}>
        <View style={[styles.knob, { borderColor: colour }, db !== 0 && { backgroundColor: colour }]} />
      </View>
      <Grip gesture={gesture} />
    </Animated.View>
  )
}

export default memo(BandSlider)

const circle = size =>
  ({ width: size, height: size, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' })

const useStyles = themedStyles(theme => ({
  handle: { ...circle(TARGET_SIZE), position: 'absolute', cursor: 'pointer' },
  ring: { ...circle(34), borderWidth: 1.5, borderColor: 'transparent' },
  knob: { ...circle(22), borderWidth: 2.5, backgroundColor: theme.well }
}))
