import { setTimeout as sleep } from 'timers/promises'

const MOVE_STEPS = 12
// A finger that lifts while moving starts a fling, and the browser spends the next tap on stopping it.
const REST_MS = 150
// Sooner and nearer than this, the app takes a tap for the second half of a double tap.
const NEW_TAP = { afterMs: 400, beyondPt: 30 }

const between = (from, to, share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share })

// A point on an element, as shares of its width and height. They may lie outside it.
export async function pointOn (locator, shareX = 0.5, shareY = 0.5) {
  await locator.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width * shareX, y: y + height * shareY }
}

// Real touches, through the browser's input pipeline. A place is a point or a locator, meaning its centre.
export function touchScreen (cdp) {
  const toPoint = place => 'boundingBox' in place ? pointOn(place) : place
  // `atMs` is the time that the page is to see on the event, however late it arrives.
  const send = (type, points, atMs) => cdp.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map((point, id) => ({ ...point, id })),
    timestamp: atMs && atMs / 1000
  })

  let last = null

  async function asNewTap (point, touch) {
    const isNear = last && Math.hypot(point.x - last.x, point.y - last.y) < NEW_TAP.beyondPt
    if (isNear) await sleep(Math.max(0, last.liftedAtMs + NEW_TAP.afterMs - Date.now()))
    await touch()
    last = { ...point, liftedAtMs: Date.now() }
  }

  // Moves each finger along its [from, to]. `whileDown` runs before they lift.
  async function stroke (paths, { steps = MOVE_STEPS, whileDown } = {}) {
    await send('touchStart', paths.map(([from]) => from))
    for (let step = 1; step <= steps; step++) {
      await send('touchMove', paths.map(([from, to]) => between(from, to, step / steps)))
    }
    await whileDown?.()
    await sleep(REST_MS)
    await send('touchEnd', [])
  }

  // All are sent at once, in order: on a busy machine, waiting for each could outlast a double tap.
  async function tap (place, count = 1) {
    const point = await toPoint(place)
    const downAndUp = () => [send('touchStart', [point]), send('touchEnd', [])]
    await asNewTap(point, () => Promise.all(Array.from({ length: count }).flatMap(downAndUp)))
  }

  // A double tap whose second half comes once `between` has seen the screen change. By the events' times it is 120 ms later.
  async function tapTwice (place, between) {
    const point = await toPoint(place)
    const tapAt = atMs => Promise.all([send('touchStart', [point], atMs), send('touchEnd', [], atMs + 1)])
    await asNewTap(point, async () => {
      const startMs = Date.now()
      await tapAt(startMs)
      await Promise.all([between(), sleep(120)])
      await tapAt(startMs + 120)
    })
  }

  return {
    send,
    asNewTap,
    tap,
    tapTwice,
    doubleTap: place => tap(place, 2),
    drag: async (from, to, options) => stroke([[await toPoint(from), await toPoint(to)]], options),
    async pinch (place, fromGap, toGap, options) {
      const { x, y } = await toPoint(place)
      await stroke([-0.5, 0.5].map(side => [{ x: x + side * fromGap, y }, { x: x + side * toGap, y }]), options)
    }
  }
}
