import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native'

import ErrorBoundary from '@components/error-boundary'
import Placeholder from '@components/placeholder'
import RestoreDialog from '@components/restore-dialog'
import ToastFrame from '@components/toast'
import { ThemeContext } from '@styles'

// Gives the theme, and holds the screens back until the stored data has been read.
export default function Shell ({ theme, status, children }) {
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle='light-content' />
      <View testID={`app-${status}`} style={[styles.fill, { backgroundColor: theme.background }]}>
        <ToastFrame>
          {status === 'ready' && <ErrorBoundary>{children}<RestoreDialog /></ErrorBoundary>}
          {status === 'loading' && <ActivityIndicator aria-label='Loading' color={theme.muted} style={styles.fill} />}
          {status === 'elsewhere' && (
            <Placeholder
              icon='tab'
              title='Already open in another tab'
              detail='Close that tab, and your scenes will open here.'
            />
          )}
        </ToastFrame>
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' }
})
