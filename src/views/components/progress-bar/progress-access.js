// What a screen reader is told of any progress indicator. Without a label it is told nothing.
export const progressAccess = (label, percent) => label && {
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.round(percent)
}
