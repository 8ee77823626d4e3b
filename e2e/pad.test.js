/* eslint-env jest */
import { eventually, pointOn, pressKeys, TABLET, useApp } from './support'

const TRACKS = [
  { name: 'Brook', x: -0.65, y: 0.2, distance: 1.3 },
  { name: 'Birds', x: 0.45, y: 0.65, distance: 1.6 },
  { name: 'Campfire', x: 0.4, y: -0.5, distance: 1 }
]
const CHAPTERS = Array.from({ length: 16 }, (_, index) => `The Hound of the Baskervilles - Chapter ${index + 1}`)

const openApp = useApp()

const dot = (app, name) => app.slider(`Position of ${name}`)
const padPoint = (app, shareX, shareY) => pointOn(app.page.getByTestId('pad'), shareX, shareY)
const shifted = ({ x, y }, byX, byY = 0) => ({ x: x + byX, y: y + byY })
const sendAll = (app, touches) => Promise.all(touches.map(touch => app.touch.send(...touch)))
const expectPlace = (app, name, words) =>
  eventually(async () => expect(await dot(app, name).getAttribute('aria-valuetext')).toMatch(words))
const expectSelected = (app, words) =>
  eventually(async () => expect(await app.page.getByTestId('pad-label-selected').innerText()).toMatch(words))

// The first finger lands on `first` and may drift. The second lands to its left, and moves.
function pinch (app, first, fromGap, toGap, drift = 0) {
  const settled = shifted(first, 0, drift)
  return sendAll(app, [
    ['touchStart', [first]],
    ['touchMove', [settled]],
    ['touchStart', [settled, shifted(settled, -fromGap)]],
    ['touchMove', [settled, shifted(settled, -toGap)]],
    ['touchEnd', []]
  ])
}

test('fingers drag, pinch and centre a dot', async () => {
  const app = await openApp({ tracks: TRACKS })

  // A pinch takes the dot under the first finger, whose drift is undone.
  await pinch(app, await pointOn(dot(app, 'Campfire')), 60, 120, 16)
  await expectPlace(app, 'Campfire', '40% right, 50% behind, 0.5 metres')
  await expectSelected(app, 'Campfire\n0.5 m')

  // On the bare pad it takes the selected one, which a row can choose too.
  await app.press('Select Birds')
  await expectSelected(app, 'Birds')
  await pinch(app, await padPoint(app, 0.4, 0.85), 100, 50)
  await expectPlace(app, 'Birds', '45% right, 65% in front, 3.2 metres')
  await expectPlace(app, 'Campfire', '0.5 metres')

  // A quick pinch straight after a tap is not a double tap.
  const birds = await pointOn(dot(app, 'Birds'))
  const fingers = gap => [shifted(birds, -gap / 2), shifted(birds, gap / 2)]
  await sendAll(app, [['touchStart', [birds]], ['touchEnd', []], ['touchStart', fingers(60)], ['touchMove', fingers(80)], ['touchEnd', []]])
  await expectPlace(app, 'Birds', '2.4 metres')
  await pressKeys(app, 'Position of Birds', ['ArrowUp'])
  await expectPlace(app, 'Birds', '45% right, 75% in front')

  // A drag stops at the edge, and a double tap leaves the distance.
  await app.touch.drag(dot(app, 'Birds'), await padPoint(app, 0.01, 1.1))
  await expectPlace(app, 'Birds', '100% left, 100% behind, 2.4 metres')
  await eventually(async () => expect((await pointOn(dot(app, 'Birds'))).x).toBeLessThan(100))
  await app.touch.doubleTap(dot(app, 'Birds'))
  await expectPlace(app, 'Birds', 'centre, centre, 2.4 metres')

  // The second half of a double tap that closes a sheet takes no dot. A pinch shows which is selected afterwards.
  const brook = await pointOn(dot(app, 'Brook'))
  await app.press('Add sounds')
  await app.button('Choose files').waitFor()
  await app.touch.tapTwice(brook, () => app.button('Choose files').waitFor({ state: 'detached' }))
  await pinch(app, await padPoint(app, 0.4, 0.85), 100, 80)
  await expectSelected(app, 'Birds\n3.0 m')
  await app.touch.tap(brook)
  await expectSelected(app, 'Brook')
})

test('of 16 tracks on one point each can be told and taken, and making room moves no sound', async () => {
  const app = await openApp({ tracks: CHAPTERS.map(name => ({ name, x: 0, y: 0.5 })) })
  const places = () => app.page.getByTestId('pad').getByRole('slider').evaluateAll(views => views.map(view => {
    const { x, y, width } = view.getBoundingClientRect()
    return { point: { x: x + width / 2, y: y + width / 2 }, words: view.getAttribute('aria-valuetext') }
  }))

  // As drawn, with the real font: no name is cut, and no label covers another or a caption.
  const pad = app.page.getByTestId('pad')
  const boxes = await pad.getByTestId(/^pad-label/).or(pad.getByText(/^(Front|Behind)$/))
    .evaluateAll(views => views.map(view => view.getBoundingClientRect().toJSON()))
  const overlaps = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  expect(boxes).toHaveLength(18)
  for (const box of boxes) expect(boxes.filter(other => overlaps(box, other))).toEqual([box])
  expect(await pad.getByText(/^Chapter \d+$/).evaluateAll(views => views.map(view => view.scrollWidth - view.clientWidth)))
    .toEqual(Array(16).fill(0))

  for (const [index, { point }] of (await places()).entries()) {
    await app.touch.tap(shifted(point, 0, index % 2 ? 12 : -12))
    await expectSelected(app, `Chapter ${index + 1}\n1.0 m`)
  }

  await app.touch.drag(dot(app, CHAPTERS[6]), await padPoint(app, 0.99, 0.5))
  await expectPlace(app, CHAPTERS[6], '100% right, centre')
  expect((await places()).filter(({ words }) => words === 'centre, 50% in front, 1.0 metres')).toHaveLength(15)
  await app.screenshot('pad-crowd')
})

test('the mouse drags a dot, the wheel sets its distance, and keys do both', async () => {
  const app = await openApp({ size: TABLET, tracks: TRACKS })
  const [from, to] = [await pointOn(dot(app, 'Campfire')), await padPoint(app, 0.5, 0.02)]
  await app.page.mouse.move(from.x, from.y)
  await app.page.mouse.wheel(0, 500)
  await expectPlace(app, 'Campfire', '2.0 metres')
  await app.page.mouse.down()
  await app.page.mouse.move(to.x, to.y, { steps: 8 })
  await app.page.mouse.up()
  await expectPlace(app, 'Campfire', 'centre, 100% in front, 2.0 metres')

  await pressKeys(app, 'Position of Brook', ['0', 'ArrowLeft', 'ArrowUp', 'ArrowUp', '+'])
  await expectPlace(app, 'Brook', '10% left, 20% in front, 1.0 metres')
  await expectSelected(app, 'Brook')

  // A flick of the wheel cannot bring a far sound to the ear.
  await pressKeys(app, 'Position of Birds', Array(6).fill('-'))
  await expectPlace(app, 'Birds', '5.0 metres')
  await dot(app, 'Birds').hover()
  await app.page.mouse.wheel(0, -5000)
  await expectPlace(app, 'Birds', '2.0 metres')
})
