/* eslint-env jest */
import { sleepTimerActions } from '@core/sleep-timer'
import { launchApp, launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { press, showApp } from '@test/support/show-app'

usePretendPhone()

test.each([45, 7])('after a relaunch it offers the %i minutes last used', async minutes => {
  const lastNight = await launchWithTracks()
  await lastNight.do(sleepTimerActions.start(minutes, 60))
  await lastNight.wait((minutes + 1) * 60000)

  const app = await launchApp()
  await showApp(app, '/timer')
  await press('Start timer')
  expect(app.engine.sleepFade).toEqual({ endsAtMs: Date.now() + minutes * 60000, fadeSec: 60 })
})
