import { useCallback, useEffect, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'

import { useScreen } from '@styles'
import { shortNames } from '@views/short-names'

import { HANDLE_WIDTH } from './drag-handle'
import QueueRow from './queue-row'

// Only the handles' column drags. The rest of a row scrolls the list.
const DRAG_AREA = { left: 0, width: HANDLE_WIDTH }
// The move is made when this spring ends, and the library's own takes seconds to.
const DROP_SPRING = { stiffness: 500, energyThreshold: 0.001 }
// Rows have one height, so that the list can open on a part that it has not drawn yet.
const ROW = { textHeight: 40, padding: 20, maxTextScale: 2 }

const idOf = ({ id }) => id

export default function QueueList ({ items, currentItem, status, onMove, onJump, onRemove }) {
  const listRef = useRef()
  const steppedIndex = useRef(null)
  const hasOpened = useRef(false)
  const count = items.length
  const titles = useMemo(() => shortNames(items.map(({ name }) => name)), [items])
  const rowHeight = Math.ceil(ROW.textHeight * Math.min(useScreen().textScale, ROW.maxTextScale)) + ROW.padding
  const layoutOf = useCallback((_, index) => ({ index, length: rowHeight, offset: index * rowHeight }), [rowHeight])

  // With the part before it in view, which shows that there is more above.
  function openOnCurrentItem (width, height) {
    if (hasOpened.current || !height) return
    hasOpened.current = true
    listRef.current.scrollToIndex({ index: Math.max(0, currentItem.index - 1), animated: false })
  }

  // A row that a key or a screen reader moves is kept in view.
  const step = useCallback((fromIndex, toIndex) => {
    steppedIndex.current = toIndex
    onMove(fromIndex, toIndex)
  }, [onMove])
  useEffect(() => {
    if (steppedIndex.current === null) return
    listRef.current.scrollToIndex({ index: steppedIndex.current, viewPosition: 0.5, animated: false })
    steppedIndex.current = null
  }, [items])

  const renderRow = useCallback(({ item, drag, isActive }) => (
    <QueueRow
      item={item}
      title={titles[item.index]}
      count={count}
      height={rowHeight}
      status={item.id === currentItem.id ? status : null}
      isLifted={isActive}
      onLift={drag}
      onMove={step}
      onJump={onJump}
      onRemove={onRemove}
    />
  ), [titles, count, rowHeight, currentItem, status, step, onJump, onRemove])

  return (
    <DraggableFlatList
      ref={listRef}
      testID='queue-list'
      data={items}
      keyExtractor={idOf}
      renderItem={renderRow}
      getItemLayout={layoutOf}
      activationDistance={1}
      dragHitSlop={DRAG_AREA}
      animationConfig={DROP_SPRING}
      initialNumToRender={16}
      windowSize={5}
      indicatorStyle='white'
      containerStyle={styles.fill}
      style={styles.fill}
      onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
      onContentSizeChange={openOnCurrentItem}
    />
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
