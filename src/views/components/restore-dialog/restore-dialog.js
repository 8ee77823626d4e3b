import dayjs from 'dayjs'

import ConfirmDialog from '@components/confirm-dialog'
import ProgressBar from '@components/progress-bar'
import Text from '@components/text'
import { formatCount, formatPercent } from '@views/format'

function describe ({ createdAt, sceneCount, fileCount, missingCount }) {
  const made = createdAt ? ` from ${dayjs(createdAt).format('D MMM YYYY, HH:mm')}` : ''
  const missing = missingCount ? ` (${missingCount} more had gone missing)` : ''
  const contents = `${formatCount(sceneCount, 'scene')} and ${formatCount(fileCount, 'sound')}`
  return `This backup${made} has ${contents}${missing}. Your present scenes, sounds and settings will be lost.`
}

// Covers the app from the check of a backup to the end of its restore, since any other change would be lost.
// It is one dialog throughout: iOS does not present a modal while it dismisses another.
export default function RestoreDialog ({ job, summary, onConfirm, onCancel }) {
  if (summary) {
    return (
      <ConfirmDialog
        isDestructive
        title='Replace everything?'
        message={describe(summary)}
        confirmTitle='Replace'
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    )
  }
  return job && (
    <ConfirmDialog isHeldOpen title={job.title} message='Nothing is replaced until the end.' onCancel={onCancel}>
      <ProgressBar label={job.title} fraction={job.progress} />
      <Text variant='time' tone='muted'>{job.isEnding ? 'One moment' : formatPercent(job.progress)}</Text>
    </ConfirmDialog>
  )
}
