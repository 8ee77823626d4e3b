import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import Equaliser from '@components/equaliser'
import Inset from '@components/inset'
import SectionLabel from '@components/section-label'
import Text from '@components/text'
import TrackNumber from '@components/track-number'
import TrackSlider from '@components/track-slider'
import VideoFrame from '@components/video-frame'
import Page from '@layouts/page'
import { SPACE, useScreen } from '@styles'
import { formatDuration } from '@views/format'

import CurrentPart from './current-part'
import NameField from './name-field'
import PositionSection from './position-section'
import TrackActions from './track-actions'
import TrackSwitches from './track-switches'
import Transport from './transport'

// In the order of how often each part is wanted. The transport stays in view, except on a phone on its side.
export default function TrackPage ({
  track, shortName, items, durationMs, isMono, hasVideo, hasMissingFile, onEdit, onDuplicate, onDelete
}) {
  const { width, isShort, isWide } = useScreen()
  // Not decided again when a keyboard shortens the window: moving the transport would close its time dialog.
  const isPinned = useMemo(() => !(isShort && isWide), [width])
  const { id, name, mode, speed, swapLR, hidePicture } = track
  const hasParts = items.length > 1
  const transport = <Transport trackId={id} name={name} hasParts={hasParts} />

  return (
    <Page
      title={shortName}
      actions={<TrackNumber trackId={id} style={styles.number} />}
      toolbar={isPinned ? transport : null}
    >
      {!isPinned && transport}
      <VideoFrame trackId={id} />
      {hasParts && <CurrentPart trackId={id} items={items} />}
      {hasMissingFile && (
        <Inset style={styles.fault}>
          <Text variant='heading' tone='danger'>File missing</Text>
          <Text variant='caption' tone='muted'>It is skipped. Open the queue to add the file again.</Text>
        </Inset>
      )}
      <View style={styles.levels}>
        <TrackSlider trackId={id} field='volume' />
        <TrackSlider trackId={id} field='speed' />
        <Text variant='caption' tone='muted' style={styles.note}>
          Lasts {formatDuration(durationMs / speed)} at this speed. The pitch stays the same.
        </Text>
      </View>
      <PositionSection trackId={id} mode={mode} onEdit={onEdit} />
      <Equaliser trackId={id} />
      <SectionLabel>Track</SectionLabel>
      <Inset><NameField name={name} onEdit={onEdit} /></Inset>
      <TrackSwitches swapLR={swapLR} hidePicture={hidePicture} isMono={isMono} hasVideo={hasVideo} onEdit={onEdit} />
      <TrackActions
        trackId={id}
        name={name}
        itemCount={items.length}
        durationMs={durationMs}
        onDuplicate={onDuplicate}
        onDelete={onDelete}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  number: { marginRight: 10 },
  fault: { gap: 2, paddingTop: SPACE.lg },
  levels: { paddingTop: SPACE.sm },
  note: { paddingHorizontal: SPACE.lg }
})
