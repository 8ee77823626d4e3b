import { useRenderer } from '@test/support/render'
import { testLaps } from './lap-cases'

testLaps(useRenderer(), 100)
