import { StyleSheet, View } from 'react-native'

import Icon from '@components/icon'
import { clamp } from '@core/utils'
import { adjustableProps } from '@platform/ui/access'

export const HANDLE_WIDTH = 56

// To a screen reader and a keyboard it is a slider, and "up" moves its row up.
export default function DragHandle ({ name, index, count, isLifted, onLift, onMove }) {
  function moveTo (wantedIndex) {
    const toIndex = clamp(wantedIndex, 0, count - 1)
    if (toIndex !== index) onMove(index, toIndex)
  }
  const access = adjustableProps({
    label: `Place of ${name}`,
    value: index + 1,
    min: 1,
    max: count,
    valueText: `${index + 1} of ${count}`,
    onStep: steps => moveTo(index - steps),
    extraActions: [
      { label: 'Move to the top', keys: ['Home'], run: () => moveTo(0) },
      { label: 'Move to the bottom', keys: ['End'], run: () => moveTo(count - 1) }
    ]
  })

  return (
    <View {...access} onStartShouldSetResponder={() => true} onResponderGrant={() => onLift()} style={styles.handle}>
      <Icon name='drag-horizontal-variant' tone={isLifted ? 'text' : 'muted'} />
    </View>
  )
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_WIDTH,
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none'
  }
})
