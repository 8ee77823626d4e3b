import { select, take } from 'redux-saga/effects'

export function * waitUntil (selector, ...args) {
  while (!(yield select(selector, ...args))) yield take('*')
}
