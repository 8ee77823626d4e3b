import PropTypes from 'prop-types'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '@components/icon-button'
import Text from '@components/text'
import { useOverlay } from '@layouts/overlay'
import { HAIRLINE, SPACE, themedStyles, useScreen } from '@styles'

// Covers the scene on a phone, and takes the right column on a tablet. `actions` go beside the title, and `toolbar`
// and `footer` stay in view. A page that holds its own list sets `scrolls` to false.
export default function Page ({ title, actions, toolbar, footer, scrolls = true, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isWide, sideWidth } = useScreen()
  const { close, titleProps } = useOverlay({ kind: 'page', onClose })
  const frame = isWide ? [styles.column, { width: sideWidth + insets.right }] : { left: 0, paddingLeft: insets.left }

  return (
    <View onAccessibilityEscape={close} style={[styles.page, frame, { paddingRight: insets.right }]}>
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton icon='arrow-left' label='Back' onPress={close} />
          <Text {...titleProps} variant='title' numberOfLines={1} style={styles.title}>{title}</Text>
          {actions}
        </View>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {scrolls
          ? (
            <ScrollView
              keyboardShouldPersistTaps='handled'
              indicatorStyle='white'
              contentContainerStyle={{ flexGrow: 1, paddingBottom: SPACE.xl + (footer ? 0 : insets.bottom) }}
            >
              {children}
            </ScrollView>
            )
          : <View style={[styles.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>}
        {footer && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  )
}

Page.propTypes = {
  title: PropTypes.string.isRequired,
  actions: PropTypes.node,
  toolbar: PropTypes.node,
  footer: PropTypes.node,
  scrolls: PropTypes.bool,
  onClose: PropTypes.func
}

const useStyles = themedStyles(theme => ({
  page: { position: 'absolute', top: 0, right: 0, bottom: 0, backgroundColor: theme.background },
  column: { borderLeftWidth: HAIRLINE, borderColor: theme.hairline },
  fill: { flex: 1 },
  title: { flex: 1, marginRight: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 64,
    paddingHorizontal: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline
  },
  toolbar: { paddingVertical: SPACE.xs, borderBottomWidth: HAIRLINE, borderColor: theme.hairline },
  footer: { gap: SPACE.sm, padding: SPACE.lg, borderTopWidth: HAIRLINE, borderColor: theme.hairline }
}))
