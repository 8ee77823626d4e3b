/* eslint-env jest */
import { eventually, pointOn, pressKeys, TABLET, useApp } from './support'

const openApp = useApp()

const dot = (app, name) => app.slider(`Position of ${name}`)
const padPoint = (app, shareX, shareY) => pointOn(app.page.getByTestId('pad'), shareX, shareY)
const expectPlace = (app, name, words) =>
  eventually(async () => expect(await dot(app, name).getAttribute('aria-valuetext')).toMatch(words))

test('a drag stops at the edge, and a double tap centres the dot and leaves its distance', async () => {
  const app = await openApp()
  await app.touch.drag(dot(app, 'Birds'), await padPoint(app, -0.02, 1.1))
  await expectPlace(app, 'Birds', '100% left, 100% behind, 1.6 metres')
  await app.touch.doubleTap(dot(app, 'Birds'))
  await expectPlace(app, 'Birds', 'centre, centre, 1.6 metres')
})

test('a pinch acts on the dot between the fingers, and else on the one last touched', async () => {
  const app = await openApp()
  await app.touch.pinch(dot(app, 'Campfire'), 60, 120)
  await expectPlace(app, 'Campfire', '40% right, 50% behind, 0.5 metres')

  await app.touch.tap(dot(app, 'Birds'))
  await app.touch.pinch(await padPoint(app, 0.22, 0.85), 100, 50)
  await expectPlace(app, 'Birds', '45% right, 65% in front, 3.2 metres')
  await expectPlace(app, 'Campfire', '0.5 metres')
})

test('a quick pinch straight after a tap is not a double tap', async () => {
  const app = await openApp()
  const { x, y } = await pointOn(dot(app, 'Birds'))
  const fingers = gap => [{ x: x - gap / 2, y }, { x: x + gap / 2, y }]
  const touches = [['touchStart', [{ x, y }]], ['touchEnd', []], ['touchStart', fingers(60)], ['touchMove', fingers(80)], ['touchEnd', []]]
  await Promise.all(touches.map(touch => app.touch.send(...touch)))
  await expectPlace(app, 'Birds', '1.2 metres')
  await pressKeys(app, 'Position of Birds', ['ArrowUp'])
  await expectPlace(app, 'Birds', '45% right, 75% in front')
})

test('the mouse drags a dot and the wheel sets its distance', async () => {
  const app = await openApp({ size: TABLET })
  const [from, to] = [await pointOn(dot(app, 'Campfire')), await padPoint(app, 0.5, 0.02)]
  await app.page.mouse.move(from.x, from.y)
  await app.page.mouse.wheel(0, 500)
  await expectPlace(app, 'Campfire', '2.0 metres')
  await app.page.mouse.down()
  await app.page.mouse.move(to.x, to.y, { steps: 8 })
  await app.page.mouse.up()
  await expectPlace(app, 'Campfire', 'centre, 100% in front, 2.0 metres')
})

test('keys move a dot, and labels of dots piled in a corner stay whole and apart', async () => {
  const app = await openApp()
  await pressKeys(app, 'Position of Campfire', ['0', 'ArrowLeft', 'ArrowUp', 'ArrowUp', '+'])
  await expectPlace(app, 'Campfire', '10% left, 20% in front, 0.8 metres')

  for (const name of ['Brook', 'Birds', 'Campfire']) await pressKeys(app, `Position of ${name}`, ['End', ...Array(10).fill('ArrowUp')])
  const pad = await app.page.getByTestId('pad').boundingBox()
  const overlap = (a, b) => Math.max(0, Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) - 1) *
    Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) - 1)

  await eventually(async () => {
    const labels = await app.page.getByTestId('pad-label').all()
    const boxes = await Promise.all(labels.map(label => label.boundingBox()))
    expect(await Promise.all(labels.map(label => label.evaluate(view => view.style.opacity)))).toEqual(['1', '1', '1'])
    for (const box of boxes) {
      expect(box.x).toBeGreaterThan(pad.x + pad.width / 2)
      expect(overlap(box, pad)).toBeCloseTo(overlap(box, box))
      expect(boxes.filter(other => overlap(box, other) > 0)).toEqual([box])
    }
  })
  await app.screenshot('pad-corner')
})
