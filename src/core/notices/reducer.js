import { List, Record } from 'immutable'

import { noticeActions } from './actions'

const Notice = Record({ id: null, message: '', detail: null, kind: 'info', isSticky: false, undo: null })

// A new notice takes the place of the others. One that must not be missed waits behind it.
const outlasts = (old, newest) =>
  old.message !== newest.message && (old.isSticky || (old.kind === 'error' && newest.kind !== 'error'))

export function noticesReducer (state = List(), { type, payload }) {
  switch (type) {
    case noticeActions.SHOW:
      return state.filter(old => outlasts(old, payload)).push(Notice(payload))

    case noticeActions.DISMISS:
      return state.filter(({ id }) => id !== payload.id)

    default:
      return state
  }
}
