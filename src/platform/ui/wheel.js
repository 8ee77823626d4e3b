const PIXELS_A_LINE = 33

// Reports wheel turns over a view as ({ x, y }, pixels), positive when rolled towards the user.
// A pinch on a trackpad arrives the same way. The listener is not passive, so that the page does not zoom.
export function watchWheel (view, listener) {
  function onWheel (event) {
    event.preventDefault()
    const { left, top } = view.getBoundingClientRect()
    const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE)
    listener({ x: event.clientX - left, y: event.clientY - top }, pixels)
  }
  view.addEventListener('wheel', onWheel, { passive: false })
  return () => view.removeEventListener('wheel', onWheel)
}
