import { exportActions } from '@core/export'
import { importActions } from '@core/importing'
import { lifecycleActions } from '@core/lifecycle'
import { noticeActions } from '@core/notices'
import { getIsRestoring } from './selectors'

const JOB_STARTS = [importActions.PICK_FILES, importActions.ADD_SAMPLE, exportActions.START]
const REPLACED_SLICES = ['scenes', 'tracks', 'settings']

// A change made during a restore would vanish when it lands, so it is refused. The action is tried on `reducer` to see
// whether it is one, which needs no list of edits to be kept up to date.
export function refuseDuringRestore (reducer) {
  function isChange (state, action) {
    if (action.type === lifecycleActions.DOCUMENT_LOADED) return false
    const changed = reducer(state, action)
    return JOB_STARTS.includes(action.type) || REPLACED_SLICES.some(slice => changed[slice] !== state[slice])
  }

  return ({ getState }) => next => action => {
    const isRefused = getIsRestoring(getState()) && isChange(getState(), action)
    return next(isRefused ? noticeActions.show('Nothing can be changed during a restore') : action)
  }
}
