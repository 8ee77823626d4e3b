import { memo, useMemo, useState } from 'react'
import { View } from 'react-native'

import Pill from '@components/pill'
import Text from '@components/text'
import { RADIUS, SPACE, themedStyles, useTheme } from '@styles'

import { CompareDialog } from '../track-dialogs'
import Drawing from './drawing'
import Marks from './marks'
import Verdict from './verdict'

export { default as useSpectrum } from './use-spectrum'

function LegendItem ({ name, pen, style }) {
  const styles = useStyles()
  return (
    <View style={[styles.legendItem, style]}>
      <View style={[styles.sample, { height: pen.width + 0.5, backgroundColor: pen.colour }]} />
      <Text variant='label' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.3} style={style}>{name}</Text>
    </View>
  )
}

// The sound before and after the equaliser, and another track's over it. It has a panel of its own, so that it is
// not read off the sliders' scale, and that is above the sliders, where the hand does not hide it.
function Spectrum ({ trackId, colour, otherId, otherName, hasOthers, lines, covered, layout, onCompare, ...liveness }) {
  const styles = useStyles()
  const theme = useTheme()
  const [isChoosing, setChoosing] = useState(false)
  const close = () => setChoosing(false)
  // The other track is not drawn in its colour, which may be close to this one's.
  const pens = useMemo(() => ({
    before: { colour: theme.muted, width: 1 },
    after: { colour, width: 1.5 },
    other: { colour: theme.text, width: 2 }
  }), [colour, theme])

  return (
    <View testID='equaliser-spectrum' style={styles.spectrum}>
      <View style={styles.heading}>
        <Verdict {...liveness} otherName={otherName} covered={covered} />
        {hasOthers && (
          <Pill
            title='Compare'
            label={`Compare with ${otherName ?? 'another track'}`}
            isActive={Boolean(otherId)}
            onPress={() => setChoosing(true)}
          />
        )}
      </View>
      <View aria-hidden style={[styles.well, { marginLeft: layout.left, width: layout.plotWidth }]}>
        <View style={styles.legend}>
          <LegendItem name='Before' pen={pens.before} />
          <LegendItem name='After' pen={pens.after} />
          {otherId && <LegendItem name={otherName} pen={pens.other} style={styles.shrinks} />}
        </View>
        <View>
          {covered && <Marks covered={covered} width={layout.plotWidth} />}
          <Drawing width={layout.plotWidth} lines={lines} pens={pens} />
        </View>
      </View>
      {isChoosing && <CompareDialog trackId={trackId} otherId={otherId} onChoose={onCompare} onClose={close} />}
    </View>
  )
}

export default memo(Spectrum)

const useStyles = themedStyles(theme => ({
  spectrum: { marginBottom: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  well: { borderRadius: RADIUS.control, overflow: 'hidden', backgroundColor: theme.well, pointerEvents: 'none' },
  legend: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sample: { width: 12, borderRadius: RADIUS.round },
  shrinks: { flexShrink: 1 }
}))
