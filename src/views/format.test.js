/* eslint-env jest */
import { formatAxis, formatDuration, speakDuration, speakX, speakY } from './format'

test.each([
  [0, '0:00', '0 seconds'],
  [59999, '0:59', '59 seconds'],
  [133000, '2:13', '2 minutes 13 seconds'],
  [3601000, '1:00:01', '1 hour 1 second'],
  [50 * 3600000 + 60000, '50:01:00', '50 hours 1 minute'],
  [-5, '0:00', '0 seconds']
])('%d ms is written %s and spoken "%s"', (ms, written, spoken) => {
  expect([formatDuration(ms), speakDuration(ms)]).toEqual([written, spoken])
})

test('a place has its side, and none when it rounds to the centre', () => {
  expect([0.42, -0.3, -0.001].map(formatAxis)).toEqual(['+0.42', '−0.30', '0.00'])
  expect([speakX(-0.3), speakY(1), speakY(-0.001)]).toEqual(['30% left', '100% in front', 'centre'])
})
