const { fork } = require('child_process')
const fs = require('fs')
const path = require('path')
const { bundleForPhone } = require('./bundle')

// In a process of its own, because the phone's core can spin for ever and cannot be unloaded.
async function openPhoneHost ({ entry, folder, onMessage, nodeFlags = [] }) {
  const deviceFolder = path.join(folder, 'device')
  const storageFolder = path.join(deviceFolder, 'files')
  fs.mkdirSync(storageFolder, { recursive: true })
  await bundleForPhone(entry, folder)

  const child = fork(path.join(__dirname, 'phone-process.js'), [path.join(folder, 'entry.js')], {
    serialization: 'advanced',
    execArgv: ['--expose-gc', ...nodeFlags],
    env: { ...process.env, PHONE_DEVICE_FOLDER: deviceFolder },
    stdio: ['ignore', 'inherit', 'pipe', 'ipc']
  })
  let complaints = ''
  child.stderr.on('data', text => {
    complaints = (complaints + text).slice(-4000)
    if (process.env.HOST_LOG) process.stderr.write(text)
  })

  const waiting = new Map()
  let nextId = 0
  let death = null
  child.on('message', ({ id, message, ...reply }) => {
    if (message) return onMessage(message)
    waiting.get(id)(reply)
    waiting.delete(id)
  })
  child.on('close', (code, signal) => {
    const cause = complaints.match(/^\w*Error: (.*)/m)?.[1] ?? signal ?? `exit code ${code}`
    const message = `The phone's audio core stopped: ${cause}`
    death = { error: { message, stack: `${message}\n${complaints}` } }
    waiting.forEach(resolve => resolve(death))
  })

  return {
    send: (name, args) => death ?? new Promise(resolve => {
      waiting.set(nextId, resolve)
      child.send({ id: nextId++, name, args }, () => {})
    }),
    mount: (file, name) => fs.symlinkSync(file, path.join(storageFolder, name)),
    close: () => child.kill('SIGKILL')
  }
}

module.exports = { openPhoneHost }
