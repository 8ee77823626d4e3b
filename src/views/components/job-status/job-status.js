import JobProgress from '@components/job-progress'
import { HAIRLINE, themedStyles } from '@styles'

// A row for each running job. A restore has a dialog of its own, over every screen.
export default function JobStatus ({ jobs, onCancel }) {
  const styles = useStyles()
  return jobs
    .filter(({ kind }) => kind !== 'restore')
    .map(job => <JobProgress key={job.kind} job={job} onCancel={onCancel} style={styles.row} />)
}

const useStyles = themedStyles(theme => ({
  row: { borderBottomWidth: HAIRLINE, borderColor: theme.hairline, backgroundColor: theme.surface }
}))
