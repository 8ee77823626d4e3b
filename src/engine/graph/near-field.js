// How a sound changes as it comes within a metre of the head, taken as a rigid sphere (Duda and Martens, 1998).
const HEAD_RADIUS_M = 0.0875
// From here outwards the ear table is used as it is.
export const NEAR_FIELD_M = 1

// The sphere's gain at low frequencies, for an ear whose angle from the source has this cosine. It is the closed form
// of the series sum((2m + 1) / (m + 1) * closeness^m * Pm(cosine)), where Pm are the Legendre polynomials.
function sphereGain (distanceM, cosine) {
  const closeness = HEAD_RADIUS_M / distanceM
  const pathToEar = Math.sqrt(1 - 2 * closeness * cosine + closeness ** 2) // as a share of the distance
  return 2 / pathToEar - Math.log((1 + pathToEar + closeness) / (1 + pathToEar - closeness)) / closeness
}

// What to multiply each ear by, against the same direction at 1 m. Their mean power is 1, as a sound
// gets no louder inside 1 m.
export function nearFieldGains (azimuthRad, distanceM) {
  const sideways = Math.abs(Math.sin(azimuthRad))
  const farOverNear = atM => sphereGain(atM, -sideways) / sphereGain(atM, sideways)
  const ratio = farOverNear(distanceM) / farOverNear(NEAR_FIELD_M)
  const nearEar = Math.sqrt(2 / (1 + ratio ** 2))
  return { nearEar, farEar: ratio * nearEar }
}
