import { describeOnPhone } from '@test/support/render'
import { testNight } from './night-case'

describeOnPhone('through 40 s on a poor disk', () => { testNight(40) })
