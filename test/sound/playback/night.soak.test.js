/* eslint-env jest */
import { describeOnPhone } from '@test/support/render'
import { testNight } from './night-case'

const HOURS = Number(process.env.SOAK_HOURS ?? 10)

describeOnPhone(`through ${HOURS} hours on a poor disk`, () => {
  const night = testNight(HOURS * 3600)

  // The first tenth fills the allocator's pools. A reading also holds whatever is buffered just then.
  test('memory stays flat', () => {
    console.log(`Resident MB at each tenth: ${night.memoryMb.map(Math.round).join(', ')}`)
    expect(Math.min(...night.memoryMb.slice(-3)) - Math.min(...night.memoryMb.slice(1, 4))).toBeLessThan(10)
  })
})
