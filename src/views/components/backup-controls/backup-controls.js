import JobProgress from '@components/job-progress'
import ListRow from '@components/list-row'
import { HAIRLINE, themedStyles } from '@styles'

// Two rows for Settings. A backup shows its progress in place.
export default function BackupControls ({ job, isImporting, onBackUp, onRestore, onCancel }) {
  const styles = useStyles()
  return (
    <>
      {job && <JobProgress job={job} onCancel={onCancel} style={styles.job} />}
      {!job && (
        <ListRow
          icon='archive-arrow-up-outline'
          title='Back up'
          label='Back up'
          detail='Every scene, sound and setting, in one zip file'
          onPress={() => onBackUp()}
        />
      )}
      <ListRow
        icon='backup-restore'
        title='Restore'
        label='Restore'
        detail={isImporting ? 'Available once your files have been added' : 'Replace everything with a backup'}
        isDisabled={Boolean(job) || isImporting}
        onPress={() => onRestore()}
      />
    </>
  )
}

const useStyles = themedStyles(theme => ({
  job: { minHeight: 57, borderBottomWidth: HAIRLINE, borderColor: theme.hairline }
}))
