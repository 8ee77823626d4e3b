const fs = require('fs')
const http = require('http')
const path = require('path')
const { once } = require('events')
const { buffer } = require('stream/consumers')
const { chromium } = require('playwright-core')
const { chromiumOptions } = require('../chromium')
const { bundleForBrowser } = require('./bundle')

async function serve (folder, mounted, uploads) {
  const server = http.createServer(async (request, response) => {
    const name = request.url.slice(1)
    if (!name) return response.writeHead(200, { 'content-type': 'text/html' }).end()
    if (request.method === 'POST') {
      uploads.set(name, await buffer(request))
      return response.end()
    }
    response.setHeader('content-type', 'text/javascript')
    fs.createReadStream(mounted.get(name) ?? path.join(folder, path.basename(name)))
      .on('error', () => response.writeHead(404).end())
      .pipe(response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return server
}

// Puts back the typed arrays that browser-page.js sent ahead.
function withArrays (value, uploads) {
  if (Array.isArray(value)) return Array.from(value, item => withArrays(item, uploads))
  if (!value || typeof value !== 'object') return value
  if (!uploads.has(value.upload)) return Object.fromEntries(withArrays(Object.entries(value), uploads))
  const bytes = new Uint8Array(uploads.get(value.upload))
  uploads.delete(value.upload)
  return new globalThis[value.type](bytes.buffer)
}

async function openBrowserHost ({ entry, folder, onMessage }) {
  const mounted = new Map()
  const uploads = new Map()
  const flags = ['--autoplay-policy=no-user-gesture-required', '--js-flags=--expose-gc']
  await bundleForBrowser(entry, folder)
  // A profile on disk: a private window keeps its files in memory.
  const browser = await chromium.launchPersistentContext(path.join(folder, 'profile'), chromiumOptions(...flags))
  const server = await serve(folder, mounted, uploads)
  const [page] = browser.pages()
  page.on('console', line => process.env.HOST_LOG && process.stderr.write(`${line.text()}\n`))
  page.on('pageerror', error => process.stderr.write(`${error.stack}\n`))
  await page.exposeFunction('onHostMessage', message => onMessage(withArrays(message, uploads)))
  await page.goto(`http://127.0.0.1:${server.address().port}/`)
  await page.addScriptTag({ path: path.join(__dirname, 'browser-page.js') })

  return {
    send: async (name, args) => withArrays(await page.evaluate(call => window.callEntry(...call), [name, args]), uploads),
    async mount (file, name) {
      mounted.set(name, file)
      await page.evaluate(name => window.copyIntoStorage(name), name)
    },
    async close () {
      await browser.close()
      server.close()
    }
  }
}

module.exports = { openBrowserHost }
