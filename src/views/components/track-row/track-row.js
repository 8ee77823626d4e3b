import { View } from 'react-native'

import EqualiserBadge from '@components/equaliser-badge'
import Pill from '@components/pill'
import PlayButton from '@components/play-button'
import SeekBar from '@components/seek-bar'
import Text from '@components/text'
import Touchable from '@components/touchable'
import VolumeBar from '@components/volume-bar'
import { TRACK_RANGES } from '@core/tracks'
import { HAIRLINE, RADIUS, SPACE, themedStyles, useScreen } from '@styles'

import Marks, { marksOf } from './marks'

const MODES = {
  stereo: { title: 'Stereo', other: 'spatial' },
  spatial: { title: 'Spatial', other: 'stereo' }
}
// The row's slider is short, so its steps are coarser than Track detail's.
const VOLUME_STEP = 0.05
// Narrower than these, at the normal text size, the parts of a row wrap.
const MIN_WIDTH = { name: 110, seek: 170, volume: 150 }

export default function TrackRow ({ trackId, name, volume, mode, hasMissingFile, isSounding, onEdit, onOpen, ...details }) {
  const styles = useStyles()
  const { textScale } = useScreen()
  const marks = marksOf(details)
  const { title, other } = MODES[mode]
  const share = part => ({ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH[part] * textScale })

  return (
    <View testID='track-row' style={[styles.row, isSounding && styles.sounding]}>
      <View style={styles.top}>
        <PlayButton trackId={trackId} />
        <View style={styles.heading}>
          <Touchable
            label={`Open ${name}`}
            accessibilityHint={[hasMissingFile && 'File missing', ...marks.map(({ words }) => words)].filter(Boolean).join(', ')}
            onPress={() => onOpen(`/track/${trackId}`)}
            style={[styles.opener, share('name')]}
          >
            <View style={styles.nameLine}>
              <Text variant='heading' numberOfLines={1} style={styles.name}>{name}</Text>
              <Marks marks={marks} />
            </View>
            {hasMissingFile && <Text variant='label' tone='danger'>File missing</Text>}
          </Touchable>
          <EqualiserBadge trackId={trackId} />
          <Pill
            title={title}
            label={`${title} mode for ${name}`}
            accessibilityHint={`Switches to ${other}`}
            isActive={mode === 'spatial'}
            onPress={() => onEdit(trackId, { mode: other })}
          />
        </View>
      </View>
      <View style={styles.bottom}>
        <SeekBar trackId={trackId} label={`Progress of ${name}`} style={share('seek')} />
        <VolumeBar
          label={`Volume of ${name}`}
          value={volume}
          {...TRACK_RANGES.volume}
          step={VOLUME_STEP}
          detent={1}
          onChange={volume => onEdit(trackId, { volume })}
          style={share('volume')}
        />
      </View>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  row: { paddingTop: 6, paddingRight: SPACE.lg, borderBottomWidth: HAIRLINE, borderColor: theme.hairline },
  sounding: { backgroundColor: theme.tint },
  top: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 7 },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  opener: { justifyContent: 'center', paddingLeft: 6, borderRadius: RADIUS.control },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
  bottom: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, paddingLeft: SPACE.lg }
}))
