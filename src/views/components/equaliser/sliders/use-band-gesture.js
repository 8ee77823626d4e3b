import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { EDGE_DB } from '@components/equaliser-curve'

import { draggedDb, snapToBand } from './drag'
import { PLOT_HEIGHT } from './plot'

const DB_PER_POINT = 2 * EDGE_DB / PLOT_HEIGHT
// Less than a scroll view's, so the slider claims the finger first.
const DRAG_SLOP = 2
const TAP_SLOP = 16

// A drag anywhere in the column moves the slider from where it stands. A touch alone changes nothing,
// because a jump of 12 dB is unpleasant in headphones.
export default function useBandGesture (band, shownDb, { hold, move, release, set }) {
  const start = useSharedValue({ y: 0, db: 0 })

  return useMemo(() => {
    const follow = ({ absoluteY }) => {
      'worklet'
      const db = draggedDb(start.get().db, (start.get().y - absoluteY) * DB_PER_POINT)
      if (db === shownDb.get()) return
      shownDb.set(db)
      scheduleOnRN(move, band, db)
    }
    const drag = Gesture.Pan().withTestId(`band-drag-${band}`).minDistance(DRAG_SLOP)
      .onBegin(({ absoluteY }) => start.set({ y: absoluteY, db: snapToBand(shownDb.get()) }))
      .onStart(event => {
        scheduleOnRN(hold, band)
        follow(event)
      })
      .onUpdate(follow)
      .onEnd(() => scheduleOnRN(release, band))
    const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(TAP_SLOP)
      .onStart(() => scheduleOnRN(set, band, 0))
    // Together, so that a double tap still counts when the finger slips a little.
    return Gesture.Simultaneous(drag, doubleTap)
  }, [band, hold, move, release, set, shownDb, start])
}
