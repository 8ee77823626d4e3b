import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { THEMES } from './themes'

export const ThemeContext = createContext(THEMES.t1)

export const useTheme = () => useContext(ThemeContext)

// Gives a hook that returns the style sheet for the current theme. Each sheet is built once a theme.
export function themedStyles (describe) {
  const sheets = new Map()
  return function useStyles () {
    const theme = useTheme()
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)))
    return sheets.get(theme)
  }
}
