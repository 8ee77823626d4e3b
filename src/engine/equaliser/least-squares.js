// The x that brings each `coefficients · x` nearest its `value`, by weight.
// The normal equations are positive definite, so elimination needs no pivoting and only their upper half.
export function leastSquares (equations) {
  const size = equations[0].coefficients.length
  const rows = Array.from({ length: size }, () => new Float64Array(size + 1))

  for (const { coefficients, value, weight } of equations) {
    for (let i = 0; i < size; i++) {
      const row = rows[i]
      const scale = weight * coefficients[i]
      for (let j = i; j < size; j++) row[j] += scale * coefficients[j]
      row[size] += scale * value
    }
  }

  for (let i = 0; i < size; i++) {
    for (let k = i + 1; k < size; k++) {
      const scale = rows[i][k] / rows[i][i]
      for (let j = k; j <= size; j++) rows[k][j] -= scale * rows[i][j]
    }
  }

  const solution = new Array(size).fill(0)
  for (let i = size - 1; i >= 0; i--) {
    let rest = rows[i][size]
    for (let j = i + 1; j < size; j++) rest -= rows[i][j] * solution[j]
    solution[i] = rest / rows[i][i]
  }
  return solution
}
