import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { TRACK_RANGES } from '@core/tracks'
import { adjustableProps } from '@platform/ui/access'
import { RADIUS, TARGET_SIZE } from '@styles'
import { speakDistance, speakX, speakY } from '@views/format'

import { clamp } from './geometry'

const STEP = 0.1
const NEARER_FACTOR = 1.25
const { min, max } = TRACK_RANGES.x

// An unseen target over a dot, for a keyboard and a screen reader. Touches pass through it to the pad's gestures.
function Handle ({ trackId, name, x, y, distance, left, top, onMove, onSelect }) {
  function change (changes) {
    onSelect(trackId)
    onMove(trackId, changes)
  }
  const action = (label, keys, changes) => ({ label, keys, run: () => change(changes) })
  const access = adjustableProps({
    label: `Position of ${name}`,
    value: x,
    min,
    max,
    valueText: `${speakX(x)}, ${speakY(y)}, ${speakDistance(distance)}`,
    onStep: steps => change({ x: clamp(x + steps * STEP, min, max) }),
    extraActions: [
      action('Move forwards', ['ArrowUp'], { y: y + STEP }),
      action('Move backwards', ['ArrowDown'], { y: y - STEP }),
      action('Move nearer', ['+', '=', 'PageUp'], { distance: distance / NEARER_FACTOR }),
      action('Move farther', ['-', 'PageDown'], { distance: distance * NEARER_FACTOR }),
      action('Centre', ['0'], { x: 0, y: 0 })
    ]
  })
  return (
    <View
      {...access}
      // Tab comes up here. Focus would not do, as a touch on a neighbour's edge can give it.
      onKeyUp={() => onSelect(trackId)}
      style={[styles.handle, { transform: [{ translateX: left }, { translateY: top }] }]}
    />
  )
}

export default memo(Handle)

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: -TARGET_SIZE / 2,
    left: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: RADIUS.round,
    cursor: 'pointer'
  }
})
