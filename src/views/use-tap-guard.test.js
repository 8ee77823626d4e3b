/* eslint-env jest */
import { renderHook } from '@testing-library/react-native'
import fc from 'fast-check'

import useTapGuard from './use-tap-guard'

let nowMs = 0

const newControl = () => renderHook(useTapGuard).result.current

function tap ({ guardProps, allowsTap }, { afterMs = 5000, heldMs = 50, x = 100 } = {}) {
  const eventIn = ms => ({ nativeEvent: { pageX: x, pageY: 100, timestamp: (nowMs += ms) } })
  guardProps.onStartShouldSetResponderCapture(eventIn(afterMs))
  return allowsTap(eventIn(heldMs))
}

test('a second tap is dropped only if it is soon, near and on another control, however long the first was held', () => {
  const [first, other] = [newControl(), newControl()]
  fc.assert(fc.property(fc.nat(700), fc.nat(48), fc.nat(600), fc.boolean(), (afterMs, slipPt, heldMs, isOther) => {
    expect(tap(first, { heldMs })).toBe(true)
    expect(tap(isOther ? other : first, { afterMs, x: 100 + slipPt })).toBe(!(isOther && afterMs < 350 && slipPt < 24))
  }), { seed: 1, numRuns: 300 })
})

test('the third tap of a run is dropped too, and a key then still works', () => {
  const [first, other] = [newControl(), newControl()]
  tap(first)
  expect([tap(other, { afterMs: 250 }), tap(other, { afterMs: 250 }), other.allowsTap()]).toEqual([false, false, true])
})
