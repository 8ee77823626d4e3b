import { useRef } from 'react'

// Gives props for a FlatList, and `reveal(view)`, which scrolls it just far enough to show the foot of a view.
export default function useReveal () {
  const ref = useRef()
  const scrollY = useRef(0)

  function reveal (view) {
    ref.current.getNativeScrollRef().measureInWindow((listX, listY, listWidth, listHeight) => {
      view.measureInWindow((x, y, width, height) => {
        const hiddenHeight = y + height - listY - listHeight
        if (hiddenHeight > 0) ref.current?.scrollToOffset({ offset: scrollY.current + hiddenHeight })
      })
    })
  }

  const onScroll = ({ nativeEvent }) => { scrollY.current = nativeEvent.contentOffset.y }
  return { reveal, listProps: { ref, onScroll } }
}
