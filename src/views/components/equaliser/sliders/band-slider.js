import { memo, useEffect } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { yOfDb } from '@components/equaliser-curve'
import Text from '@components/text'
import { BAND_LIMIT_DB, BAND_STEP_DB } from '@core/equaliser'
import { adjustableProps } from '@platform/ui/access'
import { RADIUS, SPACE, themedStyles, withAlpha } from '@styles'

import { BANDS, formatDb, speakDb } from './band-words'
import { snapToBand } from './drag'
import { GLIDE, PLOT_HEIGHT } from './plot'
import useBandGesture from './use-band-gesture'

const HALO_SIZE = 40
const THUMB_SIZE = 20

// The thumb follows the finger on the UI thread, and the store otherwise.
function BandSlider ({ band, db, colour, isHeld, layout, changes }) {
  const styles = useStyles()
  const { name, shownFrequency, label } = BANDS[band]
  const { centres, columnWidth, top, textOfSize } = layout

  const shownDb = useSharedValue(db)
  useEffect(() => { if (!isHeld) shownDb.set(withTiming(db, GLIDE)) }, [db, isHeld, shownDb])
  const thumbPlace = useAnimatedStyle(() => ({ transform: [{ translateY: yOfDb(shownDb.get(), PLOT_HEIGHT) - HALO_SIZE / 2 }] }))
  const gesture = useBandGesture(band, shownDb, changes)

  const onStep = steps => changes.set(band, snapToBand(db + steps * BAND_STEP_DB))

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps({ label, value: db, min: -BAND_LIMIT_DB, max: BAND_LIMIT_DB, valueText: speakDb(db), onStep })}
        aria-orientation='vertical'
        collapsable={false}
        style={[styles.column, { left: centres[band] - columnWidth / 2, width: columnWidth }]}
      >
        <View aria-hidden style={styles.drawing}>
          <View style={[styles.value, { height: top }]}>
            <Text variant='value' tone={db === 0 ? 'muted' : 'text'} allowFontScaling={false} style={textOfSize(14)}>{formatDb(db, 1)}</Text>
          </View>
          <View style={styles.travel}>
            <Animated.View style={[styles.halo, isHeld && { backgroundColor: withAlpha(colour, 0.25) }, thumbPlace]}>
              <View style={[styles.thumb, { borderColor: colour }, db !== 0 && { backgroundColor: colour }]} />
            </Animated.View>
          </View>
          <Text variant='label' allowFontScaling={false} style={textOfSize(12)}>{name}</Text>
          <Text variant='caption' tone='muted' allowFontScaling={false} style={textOfSize(11)}>{shownFrequency}</Text>
        </View>
      </View>
    </GestureDetector>
  )
}

export default memo(BandSlider)

const useStyles = themedStyles(theme => ({
  column: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.control, cursor: 'pointer' },
  drawing: { pointerEvents: 'none' },
  value: { justifyContent: 'center' },
  travel: { height: PLOT_HEIGHT, alignItems: 'center', marginBottom: SPACE.sm },
  halo: { width: HALO_SIZE, height: HALO_SIZE, borderRadius: HALO_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, borderWidth: 2.5, backgroundColor: theme.well }
}))
