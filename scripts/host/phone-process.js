const entry = require(process.argv[2])

globalThis.sendToHost = message => new Promise(resolve => process.send({ message }, resolve))

process.on('disconnect', () => process.exit())
process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await entry[name](...args) })
  } catch ({ message, code, reason, stack }) {
    process.send({ id, error: { message, code, reason, stack } })
  }
})
