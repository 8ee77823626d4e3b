import { Record } from 'immutable'
import { importActions } from './actions'

const ImportProgress = Record({ name: '', fileNumber: 1, fileCount: 1, fraction: 0, isStopping: false })

export function importingReducer (state = null, { type, payload }) {
  switch (type) {
    case importActions.PROGRESSED:
      return (state ?? ImportProgress()).merge(payload)

    case importActions.FINISHED:
      return null

    default:
      return state
  }
}
