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
  // Playwright starts the browser as the leader of a process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL')
  await closed
  await app.launch()
}

export const removeStoredFile = (app, path) => app.page.evaluate(async ([folder, name]) => {
  await (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder)).removeEntry(name)
}, path.split('/'))
