import { memo, useEffect, useMemo, useRef, useState } from 'react'
import { View } from 'react-native'
import { useSharedValue, withTiming } from 'react-native-reanimated'

import { curveOf, yOfDb } from '@components/equaliser-curve'
import Text from '@components/text'
import { FLAT_BANDS } from '@core/equaliser'
import { RADIUS, SPACE, themedStyles, useScreen, useTheme } from '@styles'

import BandSlider from './band-slider'
import { formatDb } from './band-words'
import Drawing from './drawing'
import Grid, { GRID_DB } from './grid'
import { GLIDE, PLOT_HEIGHT, layOutPlot } from './plot'
import useBandChanges from './use-band-changes'
import useSpectrum from './use-spectrum'

const FLAT_CURVE = curveOf(FLAT_BANDS)
const SCALE_TEXT = { fontSize: 11, lineHeight: 16 }

const Scale = memo(function Scale ({ layout: { left, top } }) {
  const styles = useStyles()
  const marks = [['dB', -top / 2], ...GRID_DB.map(db => [formatDb(db, 0), yOfDb(db, PLOT_HEIGHT)])]
  return marks.map(([text, y]) => (
    <Text
      key={text}
      aria-hidden
      variant='time'
      tone='muted'
      allowFontScaling={false}
      style={[styles.mark, { width: left - 6, top: top + y - SCALE_TEXT.lineHeight / 2 }]}
    >
      {text}
    </Text>
  ))
})

export default function Graph ({ trackId, bands, colour, isBypassed, isLive, onChange }) {
  const styles = useStyles()
  const theme = useTheme()
  const viewRef = useRef()
  const { textScale, isWide, sideWidth, width: screenWidth } = useScreen()
  const [width, setWidth] = useState(isWide ? sideWidth : screenWidth)
  const layout = useMemo(() => layOutPlot(width, textScale), [width, textScale])
  const { heldBands, changes } = useBandChanges(onChange)
  const spectrum = useSpectrum(trackId, isLive, viewRef)

  const ownCurveDb = useMemo(() => curveOf(bands), [bands])
  const heardCurveDb = isBypassed ? FLAT_CURVE : ownCurveDb
  const isDragging = heldBands.length > 0
  const curveDb = useSharedValue(heardCurveDb)
  useEffect(() => { curveDb.set(isDragging ? heardCurveDb : withTiming(heardCurveDb, GLIDE)) }, [curveDb, heardCurveDb, isDragging])

  return (
    <View
      ref={viewRef}
      testID='equaliser-graph'
      // A page that is hidden measures zero.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      style={[styles.graph, { height: layout.height }]}
    >
      <Scale layout={layout} />
      <View aria-hidden style={[styles.well, { left: layout.left, top: layout.top }]}>
        <Grid width={layout.plotWidth} bypassedCurveDb={isBypassed && ownCurveDb} />
        <Drawing width={layout.plotWidth} colour={colour} curveDb={curveDb} spectrum={spectrum} />
      </View>
      {bands.map((db, band) => (
        <BandSlider
          key={band}
          band={band}
          db={db}
          colour={isBypassed ? theme.outline : colour}
          isHeld={heldBands.includes(band)}
          layout={layout}
          changes={changes}
        />
      ))}
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  graph: { marginBottom: SPACE.sm },
  well: { position: 'absolute', borderRadius: RADIUS.control, overflow: 'hidden', backgroundColor: theme.well, pointerEvents: 'none' },
  mark: { ...SCALE_TEXT, position: 'absolute', textAlign: 'right' }
}))
