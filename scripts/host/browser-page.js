window.copyIntoStorage = async name => {
  const root = await navigator.storage.getDirectory()
  const handle = await root.getFileHandle(name, { create: true })
  await (await fetch(name)).body.pipeTo(await handle.createWritable())
}

window.callEntry = async (name, args) => {
  try {
    const entry = await import('./entry.js')
    return { result: await entry[name](...args) }
  } catch ({ message, code, reason, stack }) {
    return { error: { message, code, reason, stack } }
  }
}
