// In real time, so these need a machine that can keep up.
import { describeOnPhone } from '@test/support/render'
import { testMishaps, useMishaps } from './mishap-cases'

describeOnPhone.each([256, 2048])('on a speaker that takes %i frames at a time', burstFrames => {
  testMishaps(useMishaps({ clock: 'speaker', burstFrames }))
})
