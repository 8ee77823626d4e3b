// Gestures run on the UI thread, which handles a touch as it takes place.
export function touchTimeMs () {
  'worklet'
  return Date.now()
}
