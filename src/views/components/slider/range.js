// Fine enough for any step in use, and coarse enough to clear what binary fractions leave behind.
const PRECISION = 1e6

// The value nearest to `value` that lies on a step and within the range.
export function snapToRange (value, min, max, step) {
  'worklet'
  const stepped = min + Math.round((value - min) / step) * step
  return Math.min(max, Math.max(min, Math.round(stepped * PRECISION) / PRECISION)) + 0
}
