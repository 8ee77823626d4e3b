import { setTimeout as sleep } from 'timers/promises'

const MOVE_STEPS = 12
// A finger that lifts while moving starts a fling, and the browser spends the next tap on stopping it.
const REST_MS = 150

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
  const send = (type, points) => cdp.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map((point, id) => ({ ...point, id }))
  })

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
    await Promise.all(Array.from({ length: count }).flatMap(() => [send('touchStart', [point]), send('touchEnd', [])]))
  }

  return {
    send,
    tap,
    doubleTap: place => tap(place, 2),
    drag: async (from, to, options) => stroke([[await toPoint(from), await toPoint(to)]], options),
    async pinch (place, fromGap, toGap, options) {
      const { x, y } = await toPoint(place)
      await stroke([-0.5, 0.5].map(side => [{ x: x + side * fromGap, y }, { x: x + side * toGap, y }]), options)
    }
  }
}
