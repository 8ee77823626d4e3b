/* eslint-env jest */
import { eventually, useApp } from './support'
import { storedFiles } from './support/storage'

const openApp = useApp()

const rowCount = page => page.getByTestId('track-row').count()

test("a second tab waits, touching nothing, and then takes over with the first one's changes", async () => {
  const app = await openApp()
  const second = await app.context.newPage()
  await second.goto(app.origin)
  await second.getByText('Already open in another tab').waitFor()

  await app.page.bringToFront()
  await app.addFiles([require.resolve('../assets/samples/rain.m4a')])
  const files = await storedFiles(app)
  await app.page.goto('about:blank')

  await second.bringToFront()
  await eventually(async () => expect(await rowCount(second)).toBe(4))
  expect(await storedFiles({ page: second })).toEqual(files)
})

test('the last of several quick edits survives leaving the page', async () => {
  const app = await openApp()
  const volume = () => app.sliderValue('Volume of Brook')
  // With its timers stopped, only leaving can make the page save the end of a drag.
  await app.page.evaluate('window.setTimeout = () => 0; const now = Date.now(); Date.now = () => now')
  for (const key of ['Home', 'End']) await app.slider('Volume of Brook').press(key)
  const editedVolume = await volume()
  expect(editedVolume).toBeGreaterThan(1)
  await app.page.reload()
  await app.waitUntilReady()
  expect(await volume()).toBe(editedVolume)
})

test('a full browser store is told of, and what was saved before still opens', async () => {
  const app = await openApp()
  await app.page.evaluate(`for (let size = 2 ** 22, key = 0; size >= 1;) {
    try { localStorage.setItem('filler' + key++, 'x'.repeat(size)) } catch { size /= 2 }
  }`)
  await app.addFiles([require.resolve('../assets/samples/rain.m4a')])
  await app.page.getByText('Not enough space: your latest changes are not saved yet').first().waitFor()
  await app.page.reload()
  await app.waitUntilReady()
  expect(await rowCount(app.page)).toBe(3)
  expect(Object.keys(await storedFiles(app))).toHaveLength(3)
})
