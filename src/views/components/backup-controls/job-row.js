import ListRow from '@components/list-row'
import Button from '@components/button'
import ProgressRing from '@components/progress-ring'
import { formatPercent } from '@views/format'

// Without `onCancel` the step is a short one, which has no progress to tell.
export default function JobRow ({ title, progress, onCancel }) {
  return (
    <ListRow
      title={title}
      detail={onCancel ? formatPercent(progress) : 'One moment'}
      leading={<ProgressRing label={title} fraction={progress} size={22} />}
      actions={onCancel && <Button kind='plain' title='Cancel' onPress={() => onCancel()} />}
    />
  )
}
