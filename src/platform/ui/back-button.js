// Escape stands for the phone's back button. An open dialog stops its key-up before it reaches the window.
export function watchBackButton (listener) {
  const onKeyUp = event => { if (event.key === 'Escape') listener() }
  window.addEventListener('keyup', onKeyUp)
  return () => window.removeEventListener('keyup', onKeyUp)
}
