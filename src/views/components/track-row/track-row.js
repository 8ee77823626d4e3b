import { View } from 'react-native'

import Pill from '@components/pill'
import SeekBar from '@components/seek-bar'
import Touchable from '@components/touchable'
import { PlayButton, RepeatToggle, SoloToggle } from '@components/track-buttons'
import TrackNumber from '@components/track-number'
import TrackSlider from '@components/track-slider'
import { currentProps } from '@platform/ui/access'
import { HAIRLINE, RADIUS, SPACE, TARGET_SIZE, themedStyles, useScreen, useTheme } from '@styles'
import { isLitStatus } from '@views/track-status'

import Heading from './heading'

const MODES = {
  stereo: { title: 'Stereo', other: 'spatial' },
  spatial: { title: 'Spatial', other: 'stereo' }
}
// Narrower than these, at the normal text size, the parts of a row wrap. Its halves share a line only on a wide list.
const MIN_WIDTH = { half: 370, heading: 84, slider: 110 }
// The same for both modes, so that the switches stand in columns.
const MODE_BADGE_WIDTH = 62

export default function TrackRow ({ colour, mode, isSelected, onEdit, onSelect, onOpen, ...track }) {
  const styles = useStyles()
  const theme = useTheme()
  const { textScale } = useScreen()
  const { trackId, name, status } = track
  const { title, other } = MODES[mode]
  const share = part => ({ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH[part] * textScale })
  const select = () => onSelect(trackId)
  const isLit = isLitStatus(status)
  const sliderProps = { trackId, isCompact: true, onTouched: select, style: share('slider') }

  return (
    <View testID='track-row' style={[styles.row, isSelected && styles.selected]}>
      {isSelected && <View style={[styles.edge, { backgroundColor: colour }]} />}
      <View style={[styles.half, share('half')]}>
        <Touchable label={`Select ${name}`} {...currentProps(isSelected)} onPress={select} style={styles.number}>
          <TrackNumber trackId={trackId} />
        </Touchable>
        <View style={styles.parts}>
          <Heading {...track} isLit={isLit} onPress={() => onOpen(`/track/${trackId}`)} style={share('heading')} />
          <View style={styles.switches}>
            <SoloToggle trackId={trackId} label={`Hear ${name} alone`} />
            <RepeatToggle trackId={trackId} label={`Repeat ${name}`} />
            <Pill
              title={title}
              label={`${title} mode for ${name}`}
              accessibilityHint={`Switches to ${other}`}
              onPress={() => { onEdit(trackId, { mode: other }); select() }}
              style={{ minWidth: MODE_BADGE_WIDTH * textScale }}
            />
          </View>
        </View>
      </View>
      <View style={[styles.half, share('half')]}>
        <PlayButton trackId={trackId} name={name} />
        <View style={styles.parts}>
          <SeekBar {...sliderProps} label={`Progress of ${name}`} colour={theme.muted} />
          <TrackSlider
            {...sliderProps}
            field='volume'
            label={`Volume of ${name}`}
            colour={isLit ? colour : theme.muted}
          />
        </View>
      </View>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: SPACE.xs,
    paddingHorizontal: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline
  },
  selected: { backgroundColor: theme.tint },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  half: { flexDirection: 'row', alignItems: 'flex-start' },
  parts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  number: { alignItems: 'center', justifyContent: 'center', width: TARGET_SIZE, borderRadius: RADIUS.round },
  switches: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm }
}))
