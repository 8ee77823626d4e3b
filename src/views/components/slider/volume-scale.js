// Under the knee, where sleepers listen, each percent has 5 points of travel. Above it each decibel has 11.5.
const KNEE = 0.2
const KNEE_POINTS = 100

// Slider props that every volume shares, the master's too.
export const VOLUME_SCALE = {
  taper: {
    toPoints: gain => KNEE_POINTS * (gain < KNEE ? gain / KNEE : 1 + Math.log(gain / KNEE)),
    toValue: points => KNEE * (points < KNEE_POINTS ? points / KNEE_POINTS : Math.exp(points / KNEE_POINTS - 1)),
    quieterSide: -1
  },
  keyStep: (gain, direction) => gain < KNEE || (gain === KNEE && direction < 0) ? 0.01 : 0.05,
  detent: 1
}
