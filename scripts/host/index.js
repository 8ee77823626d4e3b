const fs = require('fs')
const os = require('os')
const path = require('path')

const OPENERS = {
  browser: options => require('./browser-host').openBrowserHost(options),
  phone: options => require('./phone-host').openPhoneHost(options)
}

// Runs the module `entry` where the audio engine lives: in Chromium, or on the phone's core.
// `call` runs one of its exports; `mount` puts a file in the app's storage and gives its path there.
// The module streams results out through `sendToHost(message)`, which reaches `onMessage`.
async function openHost ({ engine = process.env.AUDIO_ENGINE ?? 'browser', onMessage = () => {}, ...options }) {
  if (!Object.hasOwn(OPENERS, engine)) throw new Error(`Unknown engine "${engine}": use browser or phone`)
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-host-'))
  const removeFolder = () => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
  const host = await OPENERS[engine]({ ...options, folder, onMessage }).catch(error => {
    removeFolder()
    throw error
  })
  const storagePaths = new Map()

  return {
    engine,
    async call (name, ...args) {
      const { result, error } = await host.send(name, args)
      if (error) throw Object.assign(new Error(error.message), error)
      return result
    },
    async mount (file) {
      const source = path.resolve(file)
      if (!storagePaths.has(source)) {
        storagePaths.set(source, `file-${storagePaths.size}`)
        await host.mount(source, storagePaths.get(source))
      }
      return storagePaths.get(source)
    },
    async close () {
      await host.close()
      removeFolder()
    }
  }
}

module.exports = { openHost }
