/* eslint-env jest */
import { List } from 'immutable'
import { runSaga, stdChannel } from 'redux-saga'
import { fork, take } from 'redux-saga/effects'
import { equaliserActions } from '@core/equaliser'
import { exportActions, getExportJob } from '@core/export'
import { importActions } from '@core/importing'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { launchApp, launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { SaveSchedule } from '../persistence/save-schedule'
import { keepRunning } from '.'

usePretendPhone()

const bug = () => { throw new Error('A bug') }

test.each([
  ["a saga's worker", app => app.do(equaliserActions.setBands(app.trackIds[0], null))],
  ['a reducer', app => app.do(mixTrackActions.edit(app.trackIds[0], null))],
  ['the start of an import', app => app.do({ type: importActions.ADD_SAMPLE })],
  ['the start of an export', app => app.do({ type: exportActions.START })],
  ['the engine', app => {
    jest.spyOn(app.engine, 'setSpeed').mockImplementation(bug)
    return app.do(mixTrackActions.edit(app.trackIds[0], { speed: 2 }))
  }],
  ['the saver', app => {
    jest.spyOn(SaveSchedule.prototype, 'waitMs').mockImplementationOnce(bug)
    return app.do(mixTrackActions.edit(app.trackIds[0], { speed: 2 }))
  }]
])('after a throw in %s it says so, and pause, import, export and saving still work', async (_, cause) => {
  const app = await launchWithTracks({}, {})
  await app.do(transportActions.playAll())
  console.error.mockImplementation(() => {})
  for (let round = 0; round < 2; round++) await cause(app)
  expect([app.notices, app.engine.playingIds()]).toEqual([['Something went wrong'], app.trackIds])

  await app.do(exportActions.start(1))
  await app.do(transportActions.pauseAll())
  expect([app.get(getExportJob).state, app.engine.playingIds()]).toEqual(['done', []])
  await app.do(importActions.addSample('rain'))
  await app.wait()
  expect((await launchApp()).tracks).toHaveLength(3)
  console.error.mockClear()
})

test('a watcher that throws starts again, and one that throws as it starts does so once for each action', () => {
  console.error.mockImplementation(() => {})
  const channel = stdChannel()
  const [heard, broken] = [[], jest.fn(bug)]
  let notices = List()
  function dispatch (action) {
    notices = notices.push(action.payload)
    channel.put(action)
  }
  function * watch () {
    while (true) {
      heard.push((yield take('tap')).payload)
      if (heard.length === 1) bug()
    }
  }
  const start = watcher =>
    runSaga({ channel, dispatch, getState: () => ({ notices }) }, function * () { yield keepRunning(fork(watcher)) })

  start(watch)
  channel.put({ type: 'tap', payload: 1 })
  start(broken)
  channel.put({ type: 'tap', payload: 2 })
  expect([heard, broken.mock.calls.length, notices.size]).toEqual([[1, 2], 2, 1])
  console.error.mockClear()
})
