/* eslint-env jest */
// The reader on the decoder of the engine under test. Call `useReader` at the top of a sound test.
const { openHost } = require('../../scripts/host')
const { floatsOf } = require('./media')

// Looking up a global is slow in jest's sandbox.
const { abs, max } = Math

function useReader () {
  let host
  beforeAll(async () => { host = await openHost({ entry: require.resolve('../sound/reader/reader.driver.js') }) })
  afterAll(() => host.close())

  async function read (file, options) {
    const { frameCount, left, right } = await host.call('readFrames', await host.mount(file), options)
    return { frameCount, left: floatsOf(Buffer.from(left, 'base64')), right: floatsOf(Buffer.from(right, 'base64')) }
  }

  async function expectSameSound (file, original) {
    const [sound, expected] = [await read(file), await read(original)]
    expect(sound.frameCount).toBe(expected.frameCount)
    expect(worstErrorDb(sound, expected)).toBeLessThan(-120)
  }

  return { probe: async file => host.call('probeFile', await host.mount(file)), read, expectSameSound }
}

// The largest difference in either channel over those frames, in dBFS. `shift` is added to a frame to find it in `expected`.
function worstErrorDb (sound, expected, { from = 0, to = sound.left.length, shift = 0 } = {}) {
  let worst = 0
  for (let frame = from; frame < to; frame++) {
    worst = max(worst, abs(sound.left[frame] - expected.left[frame + shift]), abs(sound.right[frame] - expected.right[frame + shift]))
  }
  return to > from ? 20 * Math.log10(worst) : NaN
}

module.exports = { useReader, worstErrorDb }
