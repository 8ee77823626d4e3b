// The browser's Back, and Escape, stand for the phone's back button. While anything listens, the history holds
// spare entries of this page, so that Back uses one up and does not leave the app.

// A page, a page opened from it, and a dialog. They are added as each opens,
// since Back skips an entry made with no gesture.
const MOST_SPARE_ENTRIES = 3

const listeners = []
let isRewinding = false
let hasJustGoneBack = false

const spareEntries = () => window.history.state?.spareEntries ?? 0
let knownEntries = spareEntries()

function fitHistory () {
  if (isRewinding) return
  if (!listeners.length) {
    isRewinding = knownEntries > 0
    if (isRewinding) window.history.go(-knownEntries)
  } else if (knownEntries < (hasJustGoneBack ? 1 : MOST_SPARE_ENTRIES)) {
    window.history.pushState({ spareEntries: ++knownEntries }, '')
  }
}

window.addEventListener('popstate', () => {
  hasJustGoneBack = !isRewinding && spareEntries() < knownEntries
  knownEntries = spareEntries()
  isRewinding = false
  if (hasJustGoneBack && listeners.length) listeners.at(-1)()
  else fitHistory()
})

// An open dialog stops its key-up before it reaches the window.
window.addEventListener('keyup', ({ key }) => { if (key === 'Escape') listeners.at(-1)?.() })

// One page leaves and the next arrives in the same turn, and that is one change.
let fitting = null
function fitHistorySoon () {
  fitting ??= Promise.resolve().then(() => {
    fitHistory()
    fitting = null
    hasJustGoneBack = false
  })
}

export function watchBackButton (listener) {
  listeners.push(listener)
  fitHistorySoon()
  return () => {
    listeners.splice(listeners.indexOf(listener), 1)
    fitHistorySoon()
  }
}
