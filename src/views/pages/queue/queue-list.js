import { useCallback, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'

import { HANDLE_WIDTH } from './drag-handle'
import QueueRow from './queue-row'

// Only the handles' column drags. The rest of a row scrolls the list.
const DRAG_AREA = { left: 0, width: HANDLE_WIDTH }
// The move is made when this spring ends, and the library's own takes seconds to.
const DROP_SPRING = { stiffness: 500, energyThreshold: 0.001 }

const idOf = ({ id }) => id

export default function QueueList ({ items, soundingItemId, onMove, onRemove }) {
  const listRef = useRef()
  const steppedIndex = useRef(null)
  const count = items.length

  // A row that a key or a screen reader moves is kept in view.
  const step = useCallback((fromIndex, toIndex) => {
    steppedIndex.current = toIndex
    onMove(fromIndex, toIndex)
  }, [onMove])
  useEffect(() => {
    if (steppedIndex.current !== null) listRef.current.scrollToIndex({ index: steppedIndex.current, viewPosition: 0.5, animated: false })
    steppedIndex.current = null
  }, [items])

  const renderRow = useCallback(({ item, drag, isActive }) => (
    <QueueRow item={item} count={count} isSounding={item.id === soundingItemId} isLifted={isActive} onLift={drag} onMove={step} onRemove={onRemove} />
  ), [count, soundingItemId, step, onRemove])

  return (
    <DraggableFlatList
      ref={listRef}
      testID='queue-list'
      data={items}
      keyExtractor={idOf}
      renderItem={renderRow}
      activationDistance={1}
      dragHitSlop={DRAG_AREA}
      animationConfig={DROP_SPRING}
      initialNumToRender={16}
      windowSize={5}
      indicatorStyle='white'
      containerStyle={styles.fill}
      style={styles.fill}
      onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
      onScrollToIndexFailed={({ index, averageItemLength }) => listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false })}
    />
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
