import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import Root from '@views/root'

import { settle } from './app-store'

// Draws an app from `app-store.js` on a phone's screen.
export async function showApp (app, route = '/') {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } })
  render(<Root store={app.store} meters={app.engine.meters} initialEntries={[route]} />)
  await act(settle)
}

export async function press (name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await act(settle)
}

// What a screen reader's swipe, or its menu of actions, does to a slider.
export async function adjust (name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } })
  await act(settle)
}
