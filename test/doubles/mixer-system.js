// Stands in for the app's native module, which needs a phone. It shows that JavaScript copes with the module's
// answers, not that the native code gives them. Its "encoder" writes raw interleaved 32-bit floats, not AAC.
const EventEmitter = require('events')
const fs = require('fs')

function createMixerSystem (events = new EventEmitter()) {
  const openFiles = new Set()
  const floats = base64 => new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer)
  const device = { events, isKeptAlive: false, isSendingYaw: false, motionAccess: 'granted', hasEarphones: false, canWatch: true }

  const methods = {
    async openEncoder (file, sampleRateHz, bitsPerSecond) {
      fs.writeFileSync(file, '')
      openFiles.add(file)
    },
    async encode (file, leftBase64, rightBase64) {
      if (!openFiles.has(file)) throw Object.assign(new Error('The encoder is not open'), { code: 'encoder' })
      const channels = [floats(leftBase64), floats(rightBase64)]
      fs.appendFileSync(file, Float32Array.from({ length: channels[0].length * 2 }, (_, at) => channels[at % 2][at >> 1]))
    },
    async closeEncoder (file) { openFiles.delete(file) },
    async readEarphones (mayAsk) {
      const { canWatch, hasEarphones, isSendingYaw } = device
      if (mayAsk && canWatch && device.motionAccess === 'unasked') device.motionAccess = 'granted'
      const isConnected = device.motionAccess === 'granted' && hasEarphones && (canWatch || isSendingYaw)
      return { access: device.motionAccess, isConnected, canWatch }
    },
    startHeadYaw () { device.isSendingYaw = true },
    stopHeadYaw () { device.isSendingYaw = false },
    setKeepAlive (isOn) { device.isKeptAlive = isOn },
    addListener (name) {},
    removeListeners (count) {}
  }
  return { methods, device }
}

module.exports = { createMixerSystem }
