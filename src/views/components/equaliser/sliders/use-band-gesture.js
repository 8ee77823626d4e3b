import { useMemo } from 'react'
import { Gesture, PointerType } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { touchTimeMs } from '@platform/ui/touch-time'

import { GLIDE } from '../plot'
import { beginDrag, liftedDb, moveDrag } from './drag'

// More than a tap slips, and less than a scroll view's, so that the handle claims the finger first.
const DRAG_SLOP = 4
const DOUBLE_TAP = { slop: 16, gapMs: 300 }
const { MOUSE } = PointerType

// `storedDb` and `shownDb` are shared values: the band's setting, and where its handle is drawn.
export default function useBandGesture (band, storedDb, shownDb, { hold, move, release, select }) {
  const drag = useSharedValue(null)

  return useMemo(() => {
    const follow = ({ absoluteY, pointerType }) => {
      'worklet'
      const before = drag.get()
      const after = moveDrag(before, absoluteY, touchTimeMs())
      if (after === before) return
      drag.set(after)
      shownDb.set(after.db)
      // A mouse neither rolls nor scrolls by dragging, so it is taken at its word.
      const mayBeFlick = after.isFast && pointerType !== MOUSE
      if (after.db !== before.db || before.isFast) scheduleOnRN(move, band, after.db, mayBeFlick)
    }
    const pan = Gesture.Pan().withTestId(`band-drag-${band}`).activeOffsetY([-DRAG_SLOP, DRAG_SLOP]).maxPointers(1)
      .onBegin(({ absoluteY }) => {
        drag.set(beginDrag(storedDb.get(), absoluteY, touchTimeMs()))
        scheduleOnRN(select, band)
      })
      .onStart(event => {
        scheduleOnRN(hold, band)
        follow(event)
      })
      .onUpdate(follow)
      .onEnd(({ pointerType }, hasLifted) => {
        const last = drag.get()
        const endDb = pointerType === MOUSE ? last.db : liftedDb(last, touchTimeMs())
        const db = hasLifted ? endDb : last.startDb
        // The next drag may begin before the store has answered.
        storedDb.set(db)
        shownDb.set(withTiming(db, GLIDE))
        scheduleOnRN(release, band, db)
      })
    const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(DOUBLE_TAP.slop).maxDelay(DOUBLE_TAP.gapMs)
      .onStart(() => scheduleOnRN(release, band, 0))
    // A touch that has moved the band is no tap.
    return Gesture.Race(pan, doubleTap)
  }, [band, drag, hold, move, release, select, shownDb, storedDb])
}
