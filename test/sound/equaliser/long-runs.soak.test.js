import { testLongRuns } from './long-runs'

testLongRuns(600)
