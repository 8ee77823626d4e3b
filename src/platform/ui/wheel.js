const PIXELS_A_LINE = 33
const REST_BETWEEN_TURNS_MS = 250

// Reports the wheel over a view as { point, pixels, isNewTurn }. Pixels are positive when it rolls towards the user.
// A pinch on a trackpad arrives the same way. The listener is not passive, so that the page does not zoom.
export function watchWheel (view, listener) {
  let lastMs = -Infinity
  function onWheel (event) {
    event.preventDefault()
    const { left, top } = view.getBoundingClientRect()
    listener({
      point: { x: event.clientX - left, y: event.clientY - top },
      pixels: event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE),
      isNewTurn: event.timeStamp - lastMs > REST_BETWEEN_TURNS_MS
    })
    lastMs = event.timeStamp
  }
  view.addEventListener('wheel', onWheel, { passive: false })
  return () => view.removeEventListener('wheel', onWheel)
}
