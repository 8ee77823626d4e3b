/* eslint-env jest */
import { renderOffline } from '@platform/audio/offline-render'
import { openReader } from '../reader'
import { SOUND_DEFAULTS } from '../track-fields'
import { renderMix } from './render-mix'

jest.mock('@platform/audio/offline-render', () => ({ renderOffline: jest.fn() }))
jest.mock('../reader', () => ({ ...jest.requireActual('../reader/refuse'), openReader: jest.fn() }))

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => jest.useRealTimers())

// Of a file whose samples are 1, 2, 3, on a disk that fails at the second. Gives the samples supplied, or the error.
async function renderThroughOutage (outageMs, options) {
  const samples = []
  const source = { enqueue: pieces => samples.push(...pieces.map(({ left }) => left[0])) }
  renderOffline.mockImplementation(({ tracks: [{ supply }] }) => supply(source, 3))
  openReader.mockResolvedValue({
    frameCount: 3,
    close () {},
    async read (frame) {
      if (frame === 1 && Date.now() < outageMs) throw Object.assign(new Error('I/O error'), { code: 'EIO' })
      return { left: [frame + 1], right: [frame + 1] }
    }
  })
  const tracks = [{ ...SOUND_DEFAULTS, id: 'track', files: [{ id: 'item', path: 'media/rain', durationMs: 1 }] }]
  const outcome = renderMix({ masterVolume: 1, tracks }, 3, options).then(() => samples, error => error)
  await jest.runAllTimersAsync()
  return outcome
}

test('an export rides out a disk that fails for 8 s, and misses nothing', async () => {
  expect(await renderThroughOutage(8000, {})).toEqual([1, 2, 3, 0])
})

test('it gives up on a file that has failed for 10 s, and names it', async () => {
  expect(await renderThroughOutage(Infinity, {})).toMatchObject({ code: 'EIO', path: 'media/rain' })
  expect(Date.now()).toBe(10000)
})

test('it can be cancelled while it waits for the disk', async () => {
  const cancelled = new Error('Cancelled')
  expect(await renderThroughOutage(Infinity, { beforeRetry () { throw cancelled } })).toBe(cancelled)
})
