const NUDGE = 1e-6
const MAX_DAMPING = 1e8

function dot (first, second) {
  let total = 0
  for (let index = 0; index < first.length; index++) total += first[index] * second[index]
  return total
}

// Gauss-Jordan elimination. The damped normal equations are positive definite, so it needs no pivoting.
function solve (matrix, values) {
  const rows = matrix.map((row, index) => [...row, values[index]])
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      if (row === pivot) continue
      const factor = row[column] / pivot[column]
      for (let index = column; index < row.length; index++) row[index] -= factor * pivot[index]
    }
  })
  return rows.map((row, index) => row.at(-1) / row[index])
}

// Levenberg-Marquardt: walks from `start` to parameters at which the squares of `residualsOf` sum to a local minimum.
function minimiseSquares (residualsOf, start, stepCount) {
  const assess = parameters => {
    const residuals = residualsOf(parameters)
    return { parameters, residuals, cost: dot(residuals, residuals) }
  }
  let best = assess(start)
  let damping = 1
  for (let step = 0; step < stepCount && damping < MAX_DAMPING; step++) {
    const { parameters, residuals, cost } = best
    const slopes = parameters.map((value, index) =>
      residualsOf(parameters.with(index, value + NUDGE)).map((moved, point) => (moved - residuals[point]) / NUDGE))
    const normal = slopes.map(row => slopes.map(column => dot(row, column)))
    const gradient = slopes.map(row => dot(row, residuals))
    while (best.cost === cost && damping < MAX_DAMPING) {
      const move = solve(normal.map((row, index) => row.with(index, row[index] + damping)), gradient)
      const trial = assess(parameters.map((value, index) => value - move[index]))
      if (trial.cost < cost) best = trial
      damping *= best === trial ? 0.3 : 4
    }
  }
  return best
}

module.exports = { minimiseSquares }
