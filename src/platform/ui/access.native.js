import { AccessibilityInfo } from 'react-native'

const STEPS_BY_ACTION = { increment: 1, decrement: -1 }
const STEP_ACTIONS = Object.keys(STEPS_BY_ACTION).map(name => ({ name }))

// On a phone, a keyboard and switch control work through the accessibility actions.
export const keyProps = () => ({})

// The value is given as text alone: the native props hold only whole numbers, and are read out as a percentage.
export const adjustableProps = ({ label, valueText, isDisabled = false, onStep, extraActions = [] }) => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityLabel: label,
  accessibilityState: { disabled: isDisabled },
  accessibilityValue: { text: valueText },
  accessibilityActions: isDisabled
    ? []
    : [...STEP_ACTIONS, ...extraActions.map(({ label }) => ({ name: label, label }))],
  onAccessibilityAction ({ nativeEvent: { actionName } }) {
    if (isDisabled) return
    if (actionName in STEPS_BY_ACTION) onStep(STEPS_BY_ACTION[actionName])
    else extraActions.find(({ label }) => label === actionName)?.run()
  }
})

export const describedProps = ({ text }) => ({ accessibilityHint: text })

export const currentProps = isCurrent => ({ 'aria-selected': isCurrent })

export const coveredProps = isCovered => ({ 'aria-hidden': isCovered })

export function takeFocus (view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
  return () => {}
}
