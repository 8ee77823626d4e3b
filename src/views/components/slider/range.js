// Fine enough for any step in use, and coarse enough to clear what binary fractions leave behind.
const PRECISION = 1e6

// The value nearest to `value` that lies on a step and within the range.
export function snapToRange (value, min, max, step) {
  'worklet'
  const stepped = min + Math.round((value - min) / step) * step
  return Math.min(max, Math.max(min, Math.round(stepped * PRECISION) / PRECISION)) + 0
}

// Where a signed number of key presses leads, infinite for "to the end".
// `keyStep` is a number, or a function of the value and the direction.
export function stepByKeys (value, presses, { min, max, step, keyStep = step }) {
  if (!Number.isFinite(presses)) return presses > 0 ? max : min
  const direction = Math.sign(presses)
  const sizeAt = typeof keyStep === 'function' ? keyStep : () => keyStep
  let stepped = value
  for (let count = 0; count < Math.abs(presses); count++) {
    stepped = snapToRange(stepped + direction * sizeAt(stepped, direction), min, max, step)
  }
  return stepped
}
