const LOWEST_HZ = 20
const HIGHEST_HZ = 20000

// A frequency's place on the logarithmic axis of the curve and the spectrum, from 0 to 1.
export const shareOfAxis = frequencyHz => Math.log(frequencyHz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ)

export const frequencyAt = share => LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** share
