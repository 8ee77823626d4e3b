/* eslint-env jest */
import { usePretendPhone } from '@test/support/app-store'
import { runRandomJobs } from '@test/support/random-jobs'

usePretendPhone()

const SEEDS = Array.from({ length: 12 }, (_, index) => 7919 * (index + 2))

test.each(SEEDS)('600 random steps of jobs, edits and disk faults lose nothing, from seed %d', async seed => {
  expect(Object.entries(await runRandomJobs(seed, 600)).filter(([, count]) => !count)).toEqual([])
})
