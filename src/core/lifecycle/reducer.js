import { Record } from 'immutable'
import { lifecycleActions } from './actions'

const Lifecycle = Record({ status: 'loading', isInBackground: false })

export function lifecycleReducer (state = Lifecycle(), { type, payload }) {
  switch (type) {
    case lifecycleActions.OPEN_ELSEWHERE:
      return state.set('status', 'elsewhere')

    case lifecycleActions.LAUNCHED:
      return state.set('status', 'ready')

    case lifecycleActions.VISIBILITY_CHANGED:
      return state.merge(payload)

    default:
      return state
  }
}
