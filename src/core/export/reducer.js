import { exportActions } from './actions'
import { ExportJob } from './export-job'

export function exportReducer (job = ExportJob(), { type, payload }) {
  switch (type) {
    case exportActions.STARTED:
      return ExportJob({ ...payload, state: 'rendering' })

    case exportActions.PROGRESSED:
    case exportActions.ENDED:
      return job.merge(payload)

    case exportActions.CLEAR:
      return job.state === 'rendering' ? job : ExportJob()

    default:
      return job
  }
}
