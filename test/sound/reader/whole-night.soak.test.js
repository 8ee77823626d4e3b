/* eslint-env jest */
import { useMediaFolder } from '@test/support/media'
import { describeOnPhone } from '@test/support/render'
import { openHost } from '../../../scripts/host'

const media = useMediaFolder()

// As many as one track makes in five hours.
const READ_COUNT = 9000
const FILES = [['a.m4a', 44100], ['a.mp3', 44100], ['a.wav', 48000], ['a.opus', 48000]]

describeOnPhone('reading all night', () => {
  let host
  // Left to itself, V8 takes another 16 MB for young objects at some moment of its choosing.
  beforeEach(async () => { host = await openHost({ entry: require.resolve('./whole-night.driver.js'), nodeFlags: ['--max-semi-space-size=1'] }) })
  afterEach(() => host.close())

  test.each(FILES)('%s at %i Hz leaks nothing', async (name, rateHz) => {
    const path = await host.mount(media.make(name, { seconds: 10, rateHz }))
    expect(await host.call('growthMbOverReads', path, READ_COUNT)).toBeLessThan(5)
  })
})
