import { useCallback, useState } from 'react'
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

export default function QueueEditor ({
  trackName, items, durationMs, isPlaceWorthKeeping, onAdd, onRemove, onDeleteTrack, ...listProps
}) {
  const [isAsking, setAsking] = useState(false)
  const ask = useCallback(() => setAsking(true), [])
  const [askedItemId, setAskedItemId] = useState(null)
  const guardedId = isPlaceWorthKeeping ? listProps.currentItem.id : null
  const removeOrAsk = useCallback(id => id === guardedId ? setAskedItemId(id) : onRemove(id), [guardedId, onRemove])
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
      <QueueList {...listProps} items={items} onRemove={items.length > 1 ? removeOrAsk : ask} />
      {askedItemId && (
        <ConfirmDialog
          title='Remove this part?'
          message='The track is in it, so you will lose your place.'
          confirmTitle='Remove'
          onConfirm={() => { setAskedItemId(null); onRemove(askedItemId) }}
          onCancel={() => setAskedItemId(null)}
        />
      )}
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
