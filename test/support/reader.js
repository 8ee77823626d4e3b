/* eslint-env jest */
// The reader on the decoder of the engine under test. Call `useReader` at the top of a sound test.
const { openHost } = require('../../scripts/host')

// Looking up a global is slow in jest's sandbox.
const { abs, max } = Math

const IS_PHONE = process.env.AUDIO_ENGINE === 'phone'

// The phone decodes MP3 in fixed point to 16 bits, whose step is -90.3 dB. It carries each rounding error into the
// next sample, so it is up to two steps from a float decoder.
const TWO_STEPS_DB = -84
const mp3BoundDb = floatBoundDb => IS_PHONE ? max(floatBoundDb, TWO_STEPS_DB) : floatBoundDb
// `recipe` is a file's name, or its FFmpeg options.
const boundDbFor = (recipe, floatBoundDb) => /mp3/i.test(recipe) ? mp3BoundDb(floatBoundDb) : floatBoundDb

function useReader () {
  let host
  beforeAll(async () => { host = await openHost({ entry: require.resolve('../sound/reader/reader.driver.js') }) })
  afterAll(() => host.close())

  const read = async (file, options) => host.call('readFrames', await host.mount(file), options)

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

module.exports = { boundDbFor, IS_PHONE, mp3BoundDb, useReader, worstErrorDb }
