/* eslint-env jest */
import { tone, useWavs } from '@test/support/signals'

import { eventually, useApp, waitUntilHeard } from './support'

const openApp = useApp()
const writeWav = useWavs()

test("importing, playing and opening every screen asks only for the app's own files, and sends nothing", async () => {
  const uploads = []
  const app = await openApp({
    prepare: context => context.on('request', request => {
      if (request.method() !== 'GET' || request.url().includes('?')) uploads.push(request.url())
    })
  })
  await app.addFiles([writeWav(tone(440, 5))])
  await app.press('Play all')
  await waitUntilHeard(app, 'Brook')

  for (const opener of ['Open Brook', 'Settings', /^Switch scene/, /^Sleep timer/, 'Export mix', 'Add sounds']) {
    await app.press(opener)
    await app.press(/^(Back|Close)$/)
  }

  expect(app.requestedUrls.filter(url => url.endsWith('.m4a'))).toHaveLength(3)
  expect(app.problems).toEqual([])
  expect(uploads).toEqual([])
  expect(await app.context.cookies()).toEqual([])
})

test('the watch that every browser test keeps does notice another origin', async () => {
  const app = await openApp()
  // The test's own server under its other name, answered here so that nothing is sent.
  const elsewhere = `${app.origin.replace('127.0.0.1', 'localhost')}/pixel`
  await app.context.route(elsewhere, route => route.fulfill({ status: 204 }))
  await app.page.evaluate(url => { new window.Image().src = url }, elsewhere)

  await eventually(() => expect(app.problems).toEqual([`Request left the app: ${elsewhere}`]))
  app.problems.length = 0
})
