// A taper says how many points of finger travel lie between a slider's minimum and a value.
// `quieterSide` is the direction, -1 or 1, in which the sound gets quieter.

const LINEAR_TRAVEL = 280

export const linearTaper = (min, max) => ({
  toPoints: value => LINEAR_TRAVEL * (value - min) / (max - min),
  toValue: points => min + (max - min) * points / LINEAR_TRAVEL
})

const POINTS_TO_DOUBLE = 50

export const distanceTaper = nearestM => ({
  toPoints: metres => POINTS_TO_DOUBLE * Math.log2(metres / nearestM),
  toValue: points => nearestM * 2 ** (points / POINTS_TO_DOUBLE),
  quieterSide: 1
})
