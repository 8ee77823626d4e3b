import { useEffect, useRef } from 'react'

// The nearest scroll offset at which a row is wholly in view, or its top where it cannot be.
const offsetShowing = (index, { offset, height, rowHeight }) =>
  Math.min(index * rowHeight, Math.max(offset, (index + 1) * rowHeight - height))

// Props for the list that select a newly added row, and bring the selected one into view. Rows are all of one height.
export default function useReveal ({ trackIds, selectedId, selectionCount, rowHeight, onSelect }) {
  const ref = useRef()
  const view = useRef({ offset: 0, height: 0 })
  const laidOutIds = useRef(trackIds)
  const selectedIndex = trackIds.indexOf(selectedId)
  const offsetFor = index => offsetShowing(index, { ...view.current, rowHeight })
  const isInView = index => Math.abs(offsetFor(index) - view.current.offset) < 1

  function reveal (index, { animated }) {
    const isMeasured = rowHeight > 0 && view.current.height > 0
    if (isMeasured && index >= 0 && !isInView(index)) ref.current.scrollToOffset({ offset: offsetFor(index), animated })
  }

  useEffect(() => reveal(selectedIndex, { animated: true }), [selectedId, selectionCount, rowHeight])

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => { view.current.offset = nativeEvent.contentOffset.y },
    // A list that the listener has scrolled away from the selected row stays where it is.
    onLayout ({ nativeEvent }) {
      const wasInView = view.current.height === 0 || isInView(selectedIndex)
      view.current.height = nativeEvent.layout.height
      if (wasInView) reveal(selectedIndex, { animated: false })
    },
    onContentSizeChange () {
      const before = laidOutIds.current
      laidOutIds.current = trackIds
      const addedIndex = trackIds.findLastIndex(id => !before.includes(id))
      if (addedIndex < 0 || trackIds[0] !== before[0]) return
      reveal(addedIndex, { animated: false })
      onSelect(trackIds[addedIndex])
    }
  }
}
