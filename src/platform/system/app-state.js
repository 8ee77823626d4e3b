// Calls `listener(isInBackground)`. A page that is closed or reloaded counts as in the background.
export function watchBackground (listener) {
  const subscription = new AbortController()
  const report = () => listener(document.hidden)
  document.addEventListener('visibilitychange', report, subscription)
  window.addEventListener('pagehide', () => listener(true), subscription)
  return () => subscription.abort()
}
