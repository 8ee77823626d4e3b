/* eslint-env jest */
import { useMediaFolder } from '@test/support/media'
import { describeOnPhone } from '@test/support/render'
import { openHost } from '../../../scripts/host'

const media = useMediaFolder()

// As many as one track makes in two hours.
const READ_COUNT = 3600

describeOnPhone('reading all night', () => {
  let host
  // Left to itself, V8 takes another 16 MB for young objects at some moment of its choosing.
  beforeEach(async () => { host = await openHost({ entry: require.resolve('./whole-night.driver.js'), nodeFlags: ['--max-semi-space-size=1'] }) })
  afterEach(() => host.close())

  // Opus is left out: the library leaks 1 KB at each decoding of it, by any route.
  test.each([['a.m4a', 44100], ['a.mp3', 44100], ['a.wav', 48000]])('%s at %i Hz leaks nothing', async (name, rateHz) => {
    const path = await host.mount(media.make(name, { seconds: 10, rateHz }))
    expect(await host.call('growthMbOverReads', path, READ_COUNT)).toBeLessThan(5)
  })

  test.each(['clearCache', 'fillDisk'])('the sound is the same after %s', async mishap => {
    const path = await host.mount(media.make('a.m4a'))
    const before = await host.call('readFrames', path)
    await host.call(mishap)
    expect(await host.call('readFrames', path)).toEqual(before)
  })
})
