/* eslint-env jest */
const { openRenderer } = require('../../scripts/render/renderer')

// One renderer for a test file, on the engine that AUDIO_ENGINE names.
function useRenderer () {
  const renderer = {}
  beforeAll(async () => { Object.assign(renderer, await openRenderer()) })
  afterAll(() => renderer.close())
  return renderer
}

// For what only the phone's core does.
const describeOnPhone = process.env.AUDIO_ENGINE === 'phone' ? describe : describe.skip

module.exports = { describeOnPhone, useRenderer }
