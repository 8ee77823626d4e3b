/* eslint-env jest */
import { useMediaFolder } from '@test/support/media'
import { describeOnPhone } from '@test/support/render'
import { openHost } from '../../../scripts/host'

const media = useMediaFolder()

describeOnPhone('decoding', () => {
  let host
  // Left to itself, V8 takes another 16 MB for young objects at some moment of its choosing.
  const nodeFlags = ['--max-semi-space-size=1']
  beforeEach(async () => { host = await openHost({ entry: require.resolve('./whole-night.driver.js'), nodeFlags }) })
  afterEach(() => host.close())

  // Without its patch, the library leaks 4 KB for each MP4 and 1 KB for each Opus file.
  test.each([['a.m4a', 4000], ['a.opus', 8000]])('%s %i times leaks nothing', async (name, count) => {
    const path = await host.mount(media.make(name, { seconds: 0.01, rateHz: 48000 }))
    expect(await host.call('growthMbOverDecodings', path, count)).toBeLessThan(5)
  })

  test('writes nothing to the disk', async () => {
    const paths = []
    for (const name of ['a.m4a', 'a.mp3', 'a.wav', 'a.opus']) {
      paths.push(await host.mount(media.make(name, { seconds: 1, rateHz: 48000 })))
      await host.call('readFrames', paths.at(-1))
    }
    expect(await host.call('listDeviceFiles')).toEqual(paths)
  })
})
