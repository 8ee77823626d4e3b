const fs = require('fs')
const path = require('path')
const { openHost } = require('../host')
const { parseScene } = require('./scene')

// Gives the scene with its defaults, and its files in the host's storage.
async function mountScene (host, data, folder = '') {
  const scene = parseScene(data)
  for (const track of scene.tracks) {
    for (const [index, name] of track.files.entries()) {
      const file = path.resolve(folder, name)
      if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`No such file: ${file}`)
      track.files[index] = { name, path: await host.mount(file) }
    }
  }
  return scene
}

// Plays scenes on one engine, one at a time. `folder` is what a scene's relative paths start from.
async function openRenderer (options) {
  let streams = {}
  const host = await openHost({
    entry: path.join(__dirname, 'render.driver.js'),
    onMessage: ({ stream, bytes }) => { (streams[stream] ??= []).push(bytes) },
    ...options
  })

  async function run (name, data, folder) {
    streams = {}
    return host.call(name, await mountScene(host, data, folder))
  }
  const samples = stream => new Float32Array(new Uint8Array(Buffer.concat(streams[stream])).buffer)
  const sound = events => ({ left: samples('left'), right: samples('right'), events })

  return {
    engine: host.engine,
    render: (scene, folder) => run('play', scene, folder).then(sound),
    exportSamples: (scene, folder) => run('exportSamples', scene, folder).then(sound),
    exportFile: (scene, folder) => run('exportFile', scene, folder).then(() => Buffer.concat(streams.file)),
    close: () => host.close()
  }
}

module.exports = { mountScene, openRenderer }
