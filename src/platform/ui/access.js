const STEPS_BY_KEY = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity
}

// Props that give a view's keys to `actionsByKey`, such as { ArrowUp: raise }.
export const keyProps = actionsByKey => ({
  onKeyDown (event) {
    const action = actionsByKey[event.key]
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return
    event.preventDefault()
    action()
  }
})

// Props that make a view a slider to a screen reader and a keyboard. `onStep` is given a signed number of steps,
// infinite for "to the end". `extraActions` are [{ label, keys, run }], and their keys come first.
export const adjustableProps = ({
  label, value, min, max, valueText, isDisabled = false, onStep, extraActions = []
}) => ({
  role: 'slider',
  tabIndex: isDisabled ? -1 : 0,
  'aria-label': label,
  'aria-disabled': isDisabled,
  'aria-valuemin': min,
  'aria-valuemax': max,
  'aria-valuenow': value,
  'aria-valuetext': valueText,
  ...(!isDisabled && keyProps(Object.fromEntries([
    ...Object.entries(STEPS_BY_KEY).map(([key, steps]) => [key, () => onStep(steps)]),
    ...extraActions.flatMap(({ keys, run }) => keys.map(key => [key, run]))
  ])))
})

// Props that have a screen reader follow a control's name with `text`, which the view `id` shows.
export const describedProps = ({ id }) => ({ 'aria-describedby': id })

// Props that mark one button of a set as the current one.
export const currentProps = isCurrent => ({ 'aria-current': isCurrent })

// Props that put a view out of reach while something lies over it.
export const coveredProps = isCovered => ({ 'aria-hidden': isCovered, inert: isCovered })

// Moves the keyboard and the screen reader to a view, and returns the function that moves them back.
export function takeFocus (view) {
  const previous = document.activeElement
  view.focus({ preventScroll: true })
  // What was covered is still inert until the next render.
  return () => window.requestAnimationFrame(() => {
    if (document.activeElement === document.body) previous.focus({ preventScroll: true })
  })
}
