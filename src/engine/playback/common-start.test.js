/* eslint-env jest */
import { CommonStart } from './common-start'

// A moment is [the time, those cued, those ready], with a letter for each player.
test.each([
  ['all wait for the last', [[0, 'ab', ''], [9, 'ab', 'a'], [10, 'ab', 'ab']], 'together'],
  ['each that gets ready renews the wait', [[0, 'abc', 'a'], [1, 'abc', 'ab'], [2, 'abc', 'ab'], [2.2, 'abc', 'abc']], 'together'],
  ['one slow file is left behind', [[0, 'ab', 'a'], [1.4, 'ab', 'a'], [1.5, 'ab', 'a']], 'overdue'],
  ['one that has long been stuck delays nobody', [[0, 'b', ''], [5, 'ab', ''], [5.1, 'ab', 'a']], 'together']
])('%s', (_, moments, last) => {
  const start = new CommonStart()
  const verdicts = moments.map(([sec, cued, ready]) => start.judge([...cued], [...ready], sec))
  expect(verdicts).toEqual([...moments.slice(1).map(() => 'waiting'), last])
})
