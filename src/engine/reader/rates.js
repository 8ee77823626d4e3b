// How many times a second a frame of each rate falls on the same instant: their greatest common divisor.
export const commonRateHz = (firstHz, secondHz) => secondHz ? commonRateHz(secondHz, firstHz % secondHz) : firstHz
