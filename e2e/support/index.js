/* eslint-env jest */
import { InstalledApp } from './app'
import { serveBuild } from './serve'

export { PHONE, SMALL_PHONE, TABLET } from './app'
export { fileNamed, goToTime, positionMs, pressKeys, waitUntilHeard } from './scenes'
export { pointOn } from './touch'
export { eventually } from './wait'

// Call at the top of a test file. It gives `openApp(options)`, which starts a fresh install.
// After each test the app is closed, and the test fails if the page threw or sent a request to another origin.
export function useApp () {
  const apps = []
  let server

  beforeAll(async () => { server = await serveBuild() })
  afterAll(() => server?.close())
  afterEach(async () => {
    const opened = apps.splice(0)
    await Promise.all(opened.map(app => app.close()))
    expect(opened.flatMap(app => app.problems)).toEqual([])
  })

  return async function openApp (options) {
    const app = new InstalledApp(server.origin, options)
    apps.push(app)
    await app.launch()
    return app
  }
}
