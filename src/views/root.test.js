/* eslint-env jest */
import { act, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'

import { noticeActions } from '@core/notices'
import { sleepTimerActions } from '@core/sleep-timer'
import { transportActions } from '@core/transport'
import { launchWithTracks, settle, usePretendPhone } from '@test/support/app-store'
import { press, showApp } from '@test/support/show-app'

import Root from './root'

jest.mock('@pages/settings', () => () => { throw new Error('A broken page') })

usePretendPhone()

test('nothing is committed while the app is hidden, and the screen catches up on its return', async () => {
  const app = await launchWithTracks({ durationMs: 600000 })
  const onCommit = jest.fn()
  render(<Profiler id='app' onRender={onCommit}><Root store={app.store} meters={app.engine.meters} /></Profiler>)
  await act(() => app.do(transportActions.playAll(), sleepTimerActions.start(30, 30)))
  await press('Open a')
  await act(() => app.setAppState('background'))
  await act(() => app.wait(1000))

  onCommit.mockClear()
  await act(() => app.play(20000))
  await act(() => app.wait(20000))
  expect(onCommit).not.toHaveBeenCalled()

  await act(() => app.setAppState('active'))
  await press('Back')
  expect(screen.getByText('0:20', { includeHiddenElements: true })).toBeTruthy()
  expect(screen.getByText('29:19')).toBeTruthy()
})

test('a screen that throws leaves pause and saving alive, and a way back', async () => {
  const app = await launchWithTracks({})
  await showApp(app)
  await press('Play all')
  console.error.mockImplementation(() => {})
  await press('Settings')
  console.error.mockClear()

  await act(() => app.play(2000))
  await press('Pause all')
  expect(app.engine.playingIds()).toEqual([])
  await act(app.wait)
  expect((await app.stored()).tracks[0].positionMs).toBe(2000)

  await press('Back to the scene')
  await press('Play all')
  expect(app.engine.playingIds()).toHaveLength(1)
})

test('the newest toast shows at once with its second line, and an error outlasts good news', async () => {
  const app = await launchWithTracks()
  await showApp(app)
  await act(() => app.do(noticeActions.showError('Old'), noticeActions.showError('New', { detail: 'Why' })))
  expect(screen.getByText('Why')).toBeTruthy()
  await act(() => app.do(noticeActions.show('Done')))
  await press('Dismiss')
  await act(settle)
  expect(app.notices).toEqual(['New'])
})
