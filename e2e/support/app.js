import fs from 'fs'
import os from 'os'
import path from 'path'
import { chromium } from 'playwright-core'

import { chromiumOptions } from '../../scripts/chromium'
import { audioOutput } from './audio'
import { seedScene } from './seed'
import { pointOn, touchScreen } from './touch'
import { eventually } from './wait'

export const PHONE = { width: 390, height: 844 }
export const SMALL_PHONE = { width: 320, height: 568 }
export const TABLET = { width: 1180, height: 820 }

// One install of the app in Chromium. `page`, `touch` and `audio` are replaced by a relaunch.
export class InstalledApp {
  // Page errors, and requests that left the app's origin. Any of them fails the test.
  problems = []
  requestedUrls = []
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-e2e-'))

  // `prepare(context)` runs before each launch's first request, to add an init script or a route.
  // With `tracks`, the install starts with that scene and no demo: see seed.js.
  constructor (origin, { size = PHONE, pixelRatio = 1, textScale = 1, prepare, ...scene } = {}) {
    Object.assign(this, { origin, size, pixelRatio, textScale, prepare, scene })
  }

  async launch () {
    this.context = await chromium.launchPersistentContext(path.join(this.folder, 'profile'), {
      ...chromiumOptions(`--blink-settings=defaultFontSize=${16 * this.textScale}`),
      viewport: this.size,
      deviceScaleFactor: this.pixelRatio,
      hasTouch: true
    })
    this.context.setDefaultTimeout(30000)
    this.context.on('weberror', event => this.problems.push(`Page error: ${event.error().stack || event.error()}`))
    this.context.on('request', request => this.noteRequest(request.url()))
    await this.context.addInitScript({ path: path.join(__dirname, 'audio-tap.page.js') })
    await this.prepare?.(this.context)

    this.page = this.context.pages()[0]
    this.page.on('websocket', socket => this.noteRequest(socket.url()))
    this.cdp = await this.context.newCDPSession(this.page)
    this.touch = touchScreen(this.cdp)
    this.audio = audioOutput(this.page)
    if (this.scene.tracks) await seedScene(this.page, this.origin, this.scene)
    this.scene = {}
    await this.page.goto(this.origin)
    await this.waitUntilReady()
  }

  noteRequest (url) {
    this.requestedUrls.push(url)
    if (!url.startsWith('data:') && new URL(url).origin !== this.origin) this.problems.push(`Request left the app: ${url}`)
  }

  async waitUntilReady () {
    await this.page.getByTestId('app-ready').waitFor({ state: 'attached' }).catch(error => {
      throw new Error([error.message, ...this.problems].join('\n'))
    })
  }

  // Leaves the page as a user would, and restarts the browser. A force-quit kills it, with no chance to save.
  async relaunch ({ forceQuit = false } = {}) {
    if (forceQuit) {
      const crash = this.page.waitForEvent('crash')
      this.cdp.send('Page.crash').catch(() => {}) // a dead page never answers
      await crash
    } else {
      await this.page.goto('about:blank')
    }
    await this.context.close()
    await this.launch()
  }

  async close () {
    await this.context?.close()
    fs.rmSync(this.folder, { recursive: true, force: true, maxRetries: 3 })
  }

  // A string must be the control's whole name.
  control (role, name) { return this.page.getByRole(role, { name, exact: true }) }
  button (name) { return this.control('button', name) }
  slider (name) { return this.control('slider', name) }

  // Playwright would tap a toast while it is still transparent, just before it slides away from the finger.
  async press (name, role = 'button') {
    const button = this.control(role, name)
    await eventually(async () => {
      if (!await button.evaluate(view => view.checkVisibility({ opacityProperty: true }))) throw new Error(`${name} cannot be seen`)
    })
    await this.touch.asNewTap(await pointOn(button), () => button.tap())
  }

  async sliderValue (name) { return Number(await this.slider(name).getAttribute('aria-valuenow')) }

  // Drags along a slider from its middle to a share of its width.
  async slide (name, share) {
    await this.touch.drag(this.slider(name), await pointOn(this.slider(name), share))
  }

  // Answers the system's picker, which the named button opens.
  async pickFiles (buttonName, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(buttonName)])
    await chooser.setFiles(files)
  }

  trackRows () { return this.page.getByTestId('track-row') }

  // Adds files as tracks, and waits for `expectedCount` new rows.
  async addFiles (files, expectedCount = files.length) {
    const countBefore = await this.trackRows().count()
    await this.press('Add sounds')
    await this.pickFiles('Choose files', files)
    await eventually(async () => {
      const addedCount = await this.trackRows().count() - countBefore
      if (addedCount !== expectedCount) throw new Error(`${addedCount} of ${expectedCount} tracks were added`)
    }, { timeoutMs: 90000 })
  }

  openTrack (name) { return this.press(`Open ${name}`) }

  // Saves a picture in $SCREENSHOT_DIR, if that is set.
  async screenshot (name) {
    if (process.env.SCREENSHOT_DIR) await this.page.screenshot({ path: path.join(process.env.SCREENSHOT_DIR, `${name}.png`) })
  }
}
