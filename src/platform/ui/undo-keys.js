// Ctrl or Cmd with Z undoes; with Shift and Z, or with Y, it redoes. Text fields and dialogs keep the keys.
export function watchUndoKeys ({ undo, redo }) {
  function onKeyDown (event) {
    if (!(event.ctrlKey || event.metaKey) || event.altKey) return
    const action = { z: event.shiftKey ? redo : undo, y: redo }[event.key.toLowerCase()]
    if (!action || event.target.closest('input, textarea, [aria-modal]')) return
    event.preventDefault()
    action()
  }
  window.addEventListener('keydown', onKeyDown)
  return () => window.removeEventListener('keydown', onKeyDown)
}
