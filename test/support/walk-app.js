/* eslint-env jest */
// Starts the app from its phone entry, with the stand-in engine, and visits every route by pressing what a listener would.
import { act, fireEventAsync, render, screen } from '@testing-library/react-native'
import { AppRegistry, DeviceEventEmitter, Dimensions, Platform } from 'react-native'
import { createRoutesFromChildren } from 'react-router-native'
import AppRoutes from '@views/routes'

jest.mock('@engine/audio-engine', () => ({ AudioEngine: require('@test/doubles/stand-in-engine').StandInEngine }))

const SIZES = { phone: { width: 390, height: 844, fontScale: 1 }, 'tablet with large text': { width: 1180, height: 820, fontScale: 2 } }

// From the progress ring's and the draggable list's own code, in debug builds only.
const LIBRARY_WARNINGS = /outdated JSX transform|Dependencies should only be used on the web/

// For each route: the buttons that lead there, and the heading that it shows.
const WALKS = {
  add: [['Add sounds'], 'Add sounds'],
  export: [['Export mix'], 'Export mix'],
  scenes: [[/^Switch scene/], 'Scenes'],
  settings: [['Settings'], 'Settings'],
  'settings/licences': [['Settings', 'Licences'], 'Licences'],
  timer: [[/^Sleep timer/], 'Sleep timer'],
  'track/:trackId': [['Open Brook'], 'Brook'],
  'track/:trackId/queue': [['Open Brook', /queue/i], /queue/i]
}

const press = async name => fireEventAsync.press(await screen.findByRole('button', { name }, { timeout: 60000 }))
const pathsOf = routes => routes.flatMap(({ path, children = [] }) => [path, ...pathsOf(children)])

export function describeWholeApp (os) {
  const leave = () => os === 'android' ? act(() => DeviceEventEmitter.emit('hardwareBackPress')) : press(/^(Back|Close)$/)
  let App

  beforeAll(() => {
    const register = jest.spyOn(AppRegistry, 'registerComponent')
    require('../../index')
    App = register.mock.calls[0][1]()
  })

  test(`this is ${os}, and the walk covers every route`, () => {
    expect(Platform.OS).toBe(os)
    expect(pathsOf(createRoutesFromChildren(AppRoutes().props.children)).sort()).toEqual(['/', ...Object.keys(WALKS)].sort())
  })

  test.each(Object.entries(SIZES))('on a %s every route opens and closes during play, with no error', async (name, size) => {
    const logError = jest.spyOn(console, 'error')
    const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {})
    Dimensions.set({ window: { ...size, scale: 2 } })
    render(<App />)
    await screen.findByTestId('app-ready', {}, { timeout: 60000 })
    await press('Play all')

    for (const [buttons, heading] of Object.values(WALKS)) {
      for (const button of buttons) await press(button)
      expect(screen.getByRole('heading', { name: heading })).toBeTruthy()
      for (let depth = buttons.length; depth > 0; depth--) await leave()
      expect(screen.queryByRole('button', { name: /^(Back|Close)$/ })).toBeNull()
    }

    await press('Pause all')
    expect(logError).not.toHaveBeenCalled()
    expect(logWarning.mock.calls.filter(([text]) => !LIBRARY_WARNINGS.test(text))).toEqual([])
  }, 180000)
}
