import dayjs from 'dayjs'

import ConfirmDialog from '@components/confirm-dialog'
import ListRow from '@components/list-row'
import { formatCount } from '@views/format'

import JobRow from './job-row'

const RESTORE_TITLES = { checking: 'Checking the backup', unpacking: 'Restoring', swapping: 'Restoring' }

function describe ({ createdAt, sceneCount, fileCount, missingCount }) {
  const made = createdAt ? ` from ${dayjs(createdAt).format('D MMM YYYY, HH:mm')}` : ''
  const missing = missingCount ? ` (${missingCount} more had gone missing)` : ''
  return `This backup${made} has ${formatCount(sceneCount, 'scene')} and ${formatCount(fileCount, 'sound')}${missing}.` +
    ' Your present scenes, sounds and settings will be lost.'
}

// Two rows for Settings. The one that is at work shows its progress in place.
export default function BackupControls ({ job: { step, progress, summary }, onBackUp, onRestore, onConfirm, onCancel }) {
  const isBusy = step !== 'idle'
  const restoreTitle = RESTORE_TITLES[step]
  return (
    <>
      {step === 'packing'
        ? <JobRow title='Backing up' progress={progress} onCancel={onCancel} />
        : <ListRow icon='archive-arrow-up-outline' title='Back up' label='Back up' detail='Every scene, sound and setting, in one zip file' isDisabled={isBusy} onPress={() => onBackUp()} />}
      {restoreTitle
        ? <JobRow title={restoreTitle} progress={progress} onCancel={step === 'unpacking' ? onCancel : undefined} />
        : <ListRow icon='backup-restore' title='Restore' label='Restore' detail='Replace everything with a backup' isDisabled={isBusy} onPress={() => onRestore()} />}
      {summary && (
        <ConfirmDialog
          isDestructive
          title='Replace everything?'
          message={describe(summary)}
          confirmTitle='Replace'
          onConfirm={() => onConfirm()}
          onCancel={() => onCancel()}
        />
      )}
    </>
  )
}
