import { useMemo } from 'react'

import { arrange } from './arrange'
import { labelChoices, labelWidths } from './label-room'
import { haveSameItems } from './same-items'

// Arranges again only when a dot has moved and been let go, so that nothing shifts under a finger.
function arrangerFor (frame) {
  let tracks = []
  let places = {}
  return function placesOf (latest, heldId) {
    const settled = latest.map(track => track.id === heldId ? tracks.find(({ id }) => id === heldId) ?? track : track)
    if (!haveSameItems(settled, tracks)) {
      // Files arrive one by one, and keeping the earlier seats would leave them in a muddle.
      places = arrange(settled, frame, settled.every(({ id }) => places[id]) ? places : {})
      tracks = settled
    }
    return places
  }
}

// The dots to draw and to touch: [{ id, look, spot, x, y, pin, isAside, label }].
export default function useDots ({ looks, spots, held, frame }) {
  const placesOf = useMemo(() => arrangerFor(frame), [frame])
  return useMemo(() => {
    const tracks = looks.map(({ id, nameWidth }, index) => ({ id, nameWidth, x: spots[index].x, y: spots[index].y }))
    const places = placesOf(tracks, held?.id)
    return looks.map((look, index) => {
      const dot = { id: look.id, look, spot: spots[index], ...places[look.id] }
      // A dot in the hand always has its name, which keeps off the edges and the head.
      if (dot.id === held?.id) {
        const width = dot.label.width || labelWidths(look.nameWidth, frame).short
        dot.label = labelChoices(held, width, frame, dot.label)[0] ?? dot.label
      }
      return dot
    })
  }, [placesOf, looks, spots, held, frame])
}
