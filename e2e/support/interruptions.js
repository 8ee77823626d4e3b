import { spawnSync } from 'child_process'

// Starts the app again, without the seconds that a new browser takes.
export async function reload (app) {
  await app.page.goto('about:blank')
  await app.page.goto(app.origin)
  await app.waitUntilReady()
}

// Kills each process of this test's own browser, so that whatever it has not put on disk is lost.
export async function killAndRelaunch (app) {
  const session = await app.context.browser().newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')
  const closed = app.context.waitForEvent('close')
  // The main one goes last: its end would tell the others to write out what they hold.
  spawnSync('sh', ['-c', `kill -9 ${processInfo.map(({ id }) => id).reverse().join(' ')}`])
  await closed
  await app.launch()
}

export const removeStoredFile = (app, path) => app.page.evaluate(async ([folder, name]) => {
  await (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder)).removeEntry(name)
}, path.split('/'))
