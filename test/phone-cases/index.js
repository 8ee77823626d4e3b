/* eslint-env jest */
// Written once, and run with the stand-in engine and with the real one on the phone's audio core.
import { usePhoneApp } from '@test/support/phone-app'
import { describeBackground } from './background'
import { describeHeadTracking } from './head-tracking'
import { describeInterruptions } from './interruptions'
import { describeLockScreen } from './lock-screen'

export function describePhoneCases (createDriver) {
  describe.each(['ios', 'android'])('on %s', os => {
    const launch = usePhoneApp(os, createDriver)
    for (const describeCases of [describeBackground, describeHeadTracking, describeInterruptions, describeLockScreen]) describeCases(os, launch)
  })
}
