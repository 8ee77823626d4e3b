import { testLongRuns } from './long-runs'

testLongRuns(20)
