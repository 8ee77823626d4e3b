/* eslint-env jest */
const { openRenderer } = require('../../scripts/render/renderer')

// One renderer for a test file, on the engine that AUDIO_ENGINE names.
function useRenderer () {
  const renderer = {}
  beforeAll(async () => { Object.assign(renderer, await openRenderer()) })
  afterAll(() => renderer.close())
  return renderer
}

module.exports = { useRenderer }
