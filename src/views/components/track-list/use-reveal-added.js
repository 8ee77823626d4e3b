import { useRef } from 'react'

// Props for the list that bring a newly added row into view, once it has been laid out.
export default function useRevealAdded (trackIds) {
  const ref = useRef()
  const laidOutIds = useRef(trackIds)

  function onContentSizeChange () {
    const before = laidOutIds.current
    laidOutIds.current = trackIds
    if (trackIds.length > before.length && trackIds[0] === before[0]) ref.current.getScrollResponder().scrollToEnd({ animated: false })
  }

  return { ref, onContentSizeChange }
}
