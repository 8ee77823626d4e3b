/* eslint-env jest */
import { eventually, useApp } from './support'
import { nameField, openList, sceneNames } from './support/scene-list'
import { storedValue, storeValue } from './support/stored-values'

const openApp = useApp()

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
