/* eslint-env jest */
import { eventually, positionMs, useApp, waitUntilHeard } from './support'
import { reload } from './support/interruptions'
import { nameField, openList, sceneNames } from './support/scene-list'
import { storedValue, storeValue } from './support/stored-values'

const openApp = useApp()

async function act (app, action, name) {
  await app.press(`Actions for ${name}`)
  await app.press(`${action} ${name}`)
}

test('scenes are made, renamed, duplicated and switched, and each keeps its own tracks', async () => {
  const app = await openApp({ tracks: ['Brook', 'Birds', 'Campfire'].map(name => ({ name, playing: name === 'Brook' })) })
  await openList(app)
  await act(app, 'Rename', 'Test')
  await nameField(app).fill('Camp')
  await app.press('Save')
  await act(app, 'Duplicate', 'Camp')
  expect(await app.control('radio', 'Camp copy').textContent()).toMatch(/3 tracks · Edited \d+ \w{3} \d{4}/)

  await app.press('New scene')
  await app.press('Create')
  await app.page.getByRole('alert').getByText('A scene needs a name.').waitFor()
  await nameField(app).fill('x'.repeat(41))
  await app.press('Create')
  await app.page.getByRole('alert').getByText('Use 40 characters or fewer.').waitFor()
  const longest = 'Rain' + '🌧'.repeat(36)
  await nameField(app).fill(longest)
  await app.page.keyboard.press('Enter')
  await app.button(`Switch scene: ${longest}`).waitFor()
  expect(await app.trackRows().count()).toBe(0)

  await openList(app)
  await app.press('Camp', 'radio')
  await app.press('Play all')
  await waitUntilHeard(app, 'Brook')
  await openList(app)
  await app.press('Camp copy', 'radio')
  await app.button('Play all').waitFor()
  await eventually(async () => expect(await app.audio.isRunning()).toBe(false))
  expect(await positionMs(app, 'Brook')).toBe(0)
  for (const button of ['Open Brook', 'Delete track', 'Delete']) await app.press(button)

  await reload(app)
  await openList(app)
  expect(await sceneNames(app)).toEqual(['Camp', 'Camp copy', longest])
  expect(await app.control('radio', 'Camp copy').isChecked()).toBe(true)
  await app.press('Camp', 'radio')
  expect(await positionMs(app, 'Brook')).toBeGreaterThan(0)
  await app.press('Play all')
  await waitUntilHeard(app, 'Brook')
  expect(await app.page.getByText('File missing').count()).toBe(0)
})

test('deleting every scene leaves the empty state, the demo never returns, and the next sound makes a scene', async () => {
  const app = await openApp()
  await openList(app)
  await act(app, 'Delete', 'Forest camp')
  await app.press('Cancel')
  expect(await sceneNames(app)).toEqual(['Forest camp'])
  await app.press('Delete Forest camp')
  await app.press('Delete')
  await app.page.getByText('No scenes').waitFor()

  await reload(app)
  await app.page.getByText('No sounds yet — add audio or video files').waitFor()
  await app.press('Add sounds')
  await app.press('Add Rain')
  await app.button('Open Rain').waitFor()
  await openList(app)
  expect(await sceneNames(app)).toEqual(['New scene'])
})

test('the last of 100 scenes can be reached, renamed and opened', async () => {
  const app = await openApp()
  await eventually(async () => expect(await storedValue(app)).toBeDefined())
  const stored = await storedValue(app)
  const { scenes } = stored
  while (scenes.length < 100) scenes.push({ ...scenes[0], id: `s${scenes.length}`, name: `Scene ${scenes.length + 1}`, isActive: false })
  await storeValue(app, stored)
  await app.page.reload()
  await openList(app)
  await eventually(async () => {
    await app.page.getByTestId('scene-list').evaluate(list => { list.scrollTop = list.scrollHeight })
    expect((await sceneNames(app)).slice(-2)).toEqual(['Scene 99', 'Scene 100'])
  })

  await app.press('Actions for Scene 100')
  await eventually(async () => {
    const [list, button] = await Promise.all([app.page.getByTestId('scene-list').boundingBox(), app.button('Rename Scene 100').boundingBox()])
    expect(button.y + button.height).toBeLessThan(list.y + list.height)
  })
  await app.press('Rename Scene 100')
  await nameField(app).fill('Zzz')
  await app.press('Save')
  await app.press('Zzz', 'radio')
  await app.button('Switch scene: Zzz').waitFor()
})
