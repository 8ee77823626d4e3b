/* eslint-env jest */
import { OpenReaders } from './open-readers'

jest.mock('../reader', () => ({ openReader: async () => ({ close: jest.fn() }) }))

test('a track keeps open only the two files that it used last', async () => {
  const readers = new OpenReaders()
  const [a, b, aAgain] = [await readers.use('a'), await readers.use('b'), await readers.use('a')]
  const c = await readers.use('c')
  expect(aAgain).toBe(a)
  expect([a, b, c].map(({ close }) => close.mock.calls.length)).toEqual([0, 1, 0])
})
