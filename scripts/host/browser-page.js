window.copyIntoStorage = async name => {
  const root = await navigator.storage.getDirectory()
  const handle = await root.getFileHandle(name, { create: true })
  await (await fetch(name)).body.pipeTo(await handle.createWritable())
}

let uploadCount = 0

// The debugging protocol is slow with megabytes, so each typed array is posted to the host and leaves a note in its place.
async function withArraysUploaded (value) {
  if (ArrayBuffer.isView(value)) {
    const upload = `upload-${uploadCount++}`
    await fetch(upload, { method: 'POST', body: new Blob([value]) })
    return { upload, type: value.constructor.name }
  }
  if (Array.isArray(value)) return Promise.all(value.map(withArraysUploaded))
  if (value?.constructor !== Object) return value
  return Object.fromEntries(await withArraysUploaded(Object.entries(value)))
}

window.sendToHost = async message => window.onHostMessage(await withArraysUploaded(message))

window.callEntry = async (name, args) => {
  try {
    const entry = await import('./entry.js')
    return { result: await withArraysUploaded(await entry[name](...args)) }
  } catch ({ message, code, reason, stack }) {
    return { error: { message, code, reason, stack } }
  }
}
