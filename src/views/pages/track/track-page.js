import { StyleSheet, View } from 'react-native'

import Equaliser from '@components/equaliser'
import Inset from '@components/inset'
import PlayButton from '@components/play-button'
import SectionLabel from '@components/section-label'
import SeekBar from '@components/seek-bar'
import Text from '@components/text'
import VideoFrame from '@components/video-frame'
import Page from '@layouts/page'
import { SPACE } from '@styles'
import { formatDuration } from '@views/format'

import FieldSlider from './field-slider'
import NameField from './name-field'
import PlaybackSection from './playback-section'
import PositionSection from './position-section'
import TrackActions from './track-actions'

export default function TrackPage ({ track, items, durationMs, isMono, hasVideo, hasMissingFile, onEdit, onDuplicate, onDelete }) {
  const { id, name, mode, speed, repeat, swapLR, hidePicture } = track
  const transport = (
    <View style={styles.transport}>
      <PlayButton trackId={id} />
      <SeekBar trackId={id} label='Progress' style={styles.seek} />
    </View>
  )

  return (
    <Page title={name} toolbar={transport}>
      <VideoFrame trackId={id} />
      {hasMissingFile && (
        <Inset style={styles.fault}>
          <Text variant='heading' tone='danger'>File missing</Text>
          <Text variant='caption' tone='muted'>It is skipped. Open the queue to add the file again.</Text>
        </Inset>
      )}
      <Inset style={styles.name}><NameField name={name} onEdit={onEdit} /></Inset>
      <View style={styles.levels}>
        <FieldSlider trackId={id} field='volume' onEdit={onEdit} />
        <FieldSlider trackId={id} field='speed' onEdit={onEdit} />
        <Text variant='caption' tone='muted' style={styles.note}>
          Lasts {formatDuration(durationMs / speed)} at this speed. The pitch stays the same.
        </Text>
      </View>
      <Equaliser trackId={id} />
      <PositionSection trackId={id} mode={mode} onEdit={onEdit} />
      <PlaybackSection repeat={repeat} swapLR={swapLR} hidePicture={hidePicture} isMono={isMono} hasVideo={hasVideo} onEdit={onEdit} />
      <SectionLabel>Track</SectionLabel>
      <TrackActions trackId={id} name={name} itemCount={items.length} durationMs={durationMs} onDuplicate={onDuplicate} onDelete={onDelete} />
    </Page>
  )
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: 6, paddingRight: SPACE.lg },
  seek: { flex: 1 },
  fault: { gap: 2, paddingTop: SPACE.lg },
  levels: { paddingTop: SPACE.sm },
  name: { paddingTop: SPACE.lg },
  note: { paddingHorizontal: SPACE.lg }
})
