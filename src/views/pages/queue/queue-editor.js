import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@components/button'
import DeleteTrackDialog from '@components/delete-track-dialog'
import JobStatus from '@components/job-status'
import Text from '@components/text'
import Page from '@layouts/page'
import { SPACE } from '@styles'
import { formatCount, formatDuration } from '@views/format'

import QueueList from './queue-list'

export default function QueueEditor ({ trackName, items, durationMs, onAdd, onRemove, onDeleteTrack, ...listProps }) {
  const [isAsking, setAsking] = useState(false)
  const ask = useCallback(() => setAsking(true), [])
  const summary = (
    <View style={styles.summary}>
      <Text variant='heading' numberOfLines={1}>{trackName}</Text>
      <Text variant='caption' tone='muted' aria-live='polite'>
        {formatCount(items.length, 'file')} · {formatDuration(durationMs)} in total
      </Text>
    </View>
  )
  const footer = <Button kind='primary' icon='plus' title='Add files' onPress={onAdd} />

  return (
    <Page title='Queue' scrolls={false} toolbar={summary} footer={footer}>
      <JobStatus />
      <QueueList {...listProps} items={items} onRemove={items.length > 1 ? onRemove : ask} />
      <DeleteTrackDialog
        isOpen={isAsking}
        name={trackName}
        message='A queue needs at least one file, so removing the last one deletes the track.'
        onConfirm={onDeleteTrack}
        onCancel={() => setAsking(false)}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }
})
