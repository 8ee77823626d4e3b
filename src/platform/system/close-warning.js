const ask = event => event.preventDefault()

// Has the browser ask before the tab is closed or reloaded.
export function warnBeforeClosing (shouldWarn) {
  if (shouldWarn) window.addEventListener('beforeunload', ask)
  else window.removeEventListener('beforeunload', ask)
}
