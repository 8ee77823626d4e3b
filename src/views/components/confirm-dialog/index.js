import PropTypes from 'prop-types'
import { createContext, useContext, useReducer } from 'react'
import { ScrollView, View } from 'react-native'

import Button from '@components/button'
import Scrim from '@components/scrim'
import Text from '@components/text'
import { HAIRLINE, RADIUS, SPACE, themedStyles, useScreen } from '@styles'
import { UiDialog } from '@views/ui'
import useBackButton from '@views/use-back-button'

const CancelContext = createContext()

// The library's modal wraps its backdrop and its content in this. Its backdrop is swapped for ours,
// since the second half of the double tap that opened the dialog would close it.
function ModalFrame ({ style, children: [, content] }) {
  const { onCancel, isHeldOpen } = useContext(CancelContext)
  const dismiss = () => isHeldOpen || onCancel()
  useBackButton(dismiss)
  return <View style={style}><Scrim onPress={dismiss} />{content}</View>
}

const MAX_WIDTH = 380
const MODAL_PROPS = {
  blurView: ModalFrame,
  overlayBackgroundColor: 'transparent',
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape']
}

// Asks before something is done. With children, such as a text field, it sits high, clear of the keyboard.
// Without `onConfirm` it has only Cancel. While it `isHeldOpen`, nothing but its buttons closes it.
export default function ConfirmDialog ({
  isOpen = true, title, message, confirmTitle, isDestructive = false, isConfirmDisabled = false,
  isHeldOpen = false, onConfirm, onCancel, children
}) {
  const styles = useStyles()
  const { width, height } = useScreen()
  // The library lets any dialog be swiped away.
  const [openCount, reopen] = useReducer(count => count + 1, 0)
  if (!isOpen) return null

  const sitsHigh = Boolean(children && onConfirm)
  return (
    <CancelContext value={{ onCancel, isHeldOpen }}>
      <UiDialog
        key={openCount}
        visible
        disableAnimation
        ignoreBackgroundPress={isHeldOpen}
        {...(sitsHigh ? { top: true } : { center: true })}
        width={Math.min(MAX_WIDTH, width - 2 * SPACE.lg)}
        containerStyle={[styles.dialog, sitsHigh && { marginTop: height / 8 }]}
        modalProps={{ ...MODAL_PROPS, 'aria-label': title }}
        onDismiss={isHeldOpen ? reopen : onCancel}
      >
        <ScrollView bounces={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
          <Text role='heading' variant='title' numberOfLines={4}>{title}</Text>
          {message && <Text tone='muted'>{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button title='Cancel' onPress={onCancel} style={styles.button} />
          {onConfirm && (
            <Button
              title={confirmTitle}
              kind={isDestructive ? 'danger' : 'primary'}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
              style={styles.button}
            />
          )}
        </View>
      </UiDialog>
    </CancelContext>
  )
}

ConfirmDialog.propTypes = {
  isOpen: PropTypes.bool,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  confirmTitle: PropTypes.string,
  isDestructive: PropTypes.bool,
  isConfirmDisabled: PropTypes.bool,
  isHeldOpen: PropTypes.bool,
  onConfirm: PropTypes.func,
  onCancel: PropTypes.func.isRequired
}

const useStyles = themedStyles(theme => ({
  dialog: {
    maxHeight: '80%',
    borderRadius: RADIUS.sheet,
    borderWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.surface
  },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md, padding: SPACE.xl, paddingTop: SPACE.md },
  button: { flexGrow: 1 }
}))
