/* eslint-env jest */
import { useApp } from './support'

const THEME_NAMES = ['Ember', 'Midnight', 'Moss', 'Plum']

const openApp = useApp()

const groundColour = app => app.page.getByTestId('app-ready').evaluate(node => window.getComputedStyle(node).backgroundColor)

test('each of four themes repaints the app, and the settings survive a relaunch', async () => {
  const app = await openApp()
  await app.press('Settings')
  const grounds = []
  for (const name of THEME_NAMES) {
    await app.press(name, 'radio')
    grounds.push(await groundColour(app))
  }
  expect(new Set(grounds).size).toBe(4)
  await app.press('Play alongside other apps', 'switch')

  await app.relaunch()
  expect(await groundColour(app)).toBe(grounds[3])
  await app.press('Settings')
  expect(await app.control('radio', 'Plum').isChecked()).toBe(true)
  expect(await app.control('switch', 'Play alongside other apps').isChecked()).toBe(true)
})

test('head tracking is greyed out with its reason, and the notices are there', async () => {
  const app = await openApp()
  await app.press('Settings')
  const headTracking = app.control('switch', 'Head tracking')
  expect(await headTracking.isDisabled()).toBe(true)
  expect(await headTracking.textContent()).toContain('A browser cannot read the motion of earphones.')
  for (const words of ['Pause on headphone disconnect', 'Headphones are recommended', 'own or are licensed to use', 'MIT Media Lab']) {
    expect(await app.page.getByText(words).count()).toBe(1)
  }

  await app.press('Licences')
  await app.press('FFmpeg')
  await app.page.getByText('GNU LESSER GENERAL PUBLIC LICENSE').waitFor()
  await app.screenshot('licences')
})
