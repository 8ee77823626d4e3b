import path from 'path'

// Every file in the app's storage, as { path: SHA-256 }.
export const storedFiles = app => app.page.evaluate(`(async function hashFolder (folder, prefix) {
  const hashes = {}
  for await (const [name, handle] of await folder) {
    if (handle.kind === 'directory') Object.assign(hashes, await hashFolder(handle, prefix + name + '/'))
    else hashes[prefix + name] = [...new Uint8Array(await crypto.subtle.digest('SHA-256', await (await handle.getFile()).arrayBuffer()))]
      .map(byte => byte.toString(16).padStart(2, '0')).join('')
  }
  return hashes
})(navigator.storage.getDirectory(), '')`)

// Chromium's own quota, so that writes really fail. With no size the limit is lifted.
export async function leaveRoom (app, freeBytes) {
  const { usage } = await app.cdp.send('Storage.getUsageAndQuota', { origin: app.origin })
  await app.cdp.send('Storage.overrideQuotaForOrigin', { origin: app.origin, quotaSize: freeBytes && usage + freeBytes })
}

// Chromium's estimate ignores that quota, so the app finds out only as it writes. Other browsers tell it beforehand.
export const admitNoRoom = app => app.page.evaluate('navigator.storage.estimate = async () => ({ quota: 1, usage: 0 }); undefined')

// Presses a button, and gives the file that is then downloaded.
export async function downloadBy (app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download', { timeout: 180000 }), app.press(buttonName)])
  const file = path.join(app.folder, 'downloads', download.suggestedFilename())
  await download.saveAs(file)
  return file
}
