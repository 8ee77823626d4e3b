import { memo, useEffect, useMemo } from 'react'
import { View } from 'react-native'
import { useSharedValue, withTiming } from 'react-native-reanimated'

import { curveOf, yOfDb } from '@components/equaliser-curve'
import Text from '@components/text'
import { FLAT_BANDS } from '@core/equaliser'
import { RADIUS, SPACE, themedStyles, useTheme } from '@styles'

import { formatDb } from '../band-words'
import { GLIDE, PLOT_HEIGHT } from '../plot'
import BandColumn from './band-column'
import BandSlider from './band-slider'
import Curve from './curve'
import Grid, { GRID_DB } from './grid'
import useBandChanges from './use-band-changes'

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

// `covered` are the bands in which the track covers the one called `otherName`, if that is known.
export default function Sliders ({ track, covered, otherName, selectedBand, layout, commands, onSelect }) {
  const styles = useStyles()
  const theme = useTheme()
  const { eq, eqBypassed, color } = track
  const { heldBands, changes } = useBandChanges(commands, onSelect)

  const ownCurveDb = useMemo(() => curveOf(eq), [eq])
  const heardCurveDb = eqBypassed ? FLAT_CURVE : ownCurveDb
  const isDragging = heldBands.length > 0
  const curveDb = useSharedValue(heardCurveDb)
  useEffect(() => {
    curveDb.set(isDragging ? heardCurveDb : withTiming(heardCurveDb, GLIDE))
  }, [curveDb, heardCurveDb, isDragging])

  return (
    <View testID='equaliser-graph' style={[styles.graph, { height: layout.height }]}>
      <Scale layout={layout} />
      <View aria-hidden style={[styles.well, { left: layout.left, top: layout.top }]}>
        <Grid width={layout.plotWidth} bypassedCurveDb={eqBypassed && ownCurveDb} />
        <Curve width={layout.plotWidth} colour={color} curveDb={curveDb} />
      </View>
      {eq.map((db, band) => <BandColumn key={band} band={band} db={db} layout={layout} onSelect={onSelect} />)}
      {eq.map((db, band) => (
        <BandSlider
          key={band}
          band={band}
          db={db}
          note={covered?.includes(band) ? `covers ${otherName}` : undefined}
          colour={eqBypassed ? theme.outline : color}
          isHeld={heldBands.includes(band)}
          isSelected={band === selectedBand}
          layout={layout}
          changes={changes}
        />
      ))}
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  graph: { marginBottom: SPACE.xs },
  well: {
    position: 'absolute',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: theme.well,
    pointerEvents: 'none'
  },
  mark: { ...SCALE_TEXT, position: 'absolute', textAlign: 'right' }
}))
