import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@components/button'
import ConfirmDialog from '@components/confirm-dialog'
import DeleteTrackDialog from '@components/delete-track-dialog'
import JobStatus from '@components/job-status'
import Text from '@components/text'
import Page from '@layouts/page'
import { SPACE } from '@styles'
import { formatCount, formatDuration } from '@views/format'

import QueueList from './queue-list'

export default function QueueEditor ({ trackName, items, durationMs, onAdd, onRemove, onDeleteTrack, ...listProps }) {
  // Removing a part deletes the app's copy of its file, so a stray tap must not do it.
  const [askedItemId, setAskedItemId] = useState(null)
  const askedItem = items.find(({ id }) => id === askedItemId)
  const stopAsking = () => setAskedItemId(null)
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
      <QueueList {...listProps} items={items} onRemove={setAskedItemId} />
      {askedItem && items.length > 1 && (
        <ConfirmDialog
          isDestructive
          title={`Remove “${askedItem.name}”?`}
          message='Your original file is not touched.'
          confirmTitle='Remove'
          onConfirm={() => onRemove(askedItemId)}
          onCancel={stopAsking}
        />
      )}
      <DeleteTrackDialog
        isOpen={Boolean(askedItem) && items.length === 1}
        name={trackName}
        message='A queue needs at least one file, so removing the last one deletes the track.'
        onConfirm={onDeleteTrack}
        onCancel={stopAsking}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }
})
