import { List, Record } from 'immutable'
import { noticeActions } from './actions'

const Notice = Record({ id: null, message: '', kind: 'info', isSticky: false })

export function noticesReducer (state = List(), { type, payload }) {
  switch (type) {
    case noticeActions.SHOW:
      return state.some(({ message }) => message === payload.message) ? state : state.push(Notice(payload))

    case noticeActions.DISMISS:
      return state.filter(({ id }) => id !== payload.id)

    default:
      return state
  }
}
