import PropTypes from 'prop-types'
import { useEffect } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '@components/icon-button'
import Scrim from '@components/scrim'
import Text from '@components/text'
import { useOverlay } from '@layouts/overlay'
import { HAIRLINE, RADIUS, SPACE, themedStyles, useScreen } from '@styles'

const ENTRANCE = { duration: 200, easing: Easing.out(Easing.cubic) }
const RISE = 32

// Rises from the bottom on a phone, and sits in the middle on a tablet. `footer` stays in view.
// It is not a native modal: toasts must show beside it, and iOS cannot present a picker from one that is closing.
export default function Sheet ({ title, footer, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isWide } = useScreen()
  const { close, titleProps } = useOverlay({ kind: 'sheet', onClose })

  const shown = useSharedValue(0)
  useEffect(() => { shown.set(withTiming(1, ENTRANCE)) }, [shown])
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }))
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * RISE }] }))

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Scrim onPress={close} />
      <KeyboardAvoidingView behavior='padding' style={[styles.stage, isWide && styles.wideStage]}>
        <Animated.View
          role='dialog'
          aria-label={title}
          onAccessibilityEscape={close}
          style={[
            styles.sheet,
            { marginTop: insets.top + SPACE.lg },
            isWide ? [styles.wideSheet, { marginBottom: insets.bottom + SPACE.lg }] : { paddingBottom: insets.bottom },
            rise
          ]}
        >
          <View style={styles.header}>
            <Text {...titleProps} variant='title' numberOfLines={2} style={styles.title}>{title}</Text>
            <IconButton icon='close' label='Close' tone='muted' onPress={close} />
          </View>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps='handled'
            indicatorStyle='white'
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  )
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  footer: PropTypes.node,
  onClose: PropTypes.func
}

const useStyles = themedStyles(theme => ({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.surface
  },
  wideSheet: { width: 440, borderRadius: RADIUS.sheet, borderWidth: HAIRLINE, borderColor: theme.hairline },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingLeft: SPACE.lg, paddingRight: 6 },
  title: { flex: 1 },
  content: { paddingBottom: SPACE.lg },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm }
}))
