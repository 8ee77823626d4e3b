import PropTypes from 'prop-types'
import { ScrollView, View } from 'react-native'

import Button from '@components/button'
import Text from '@components/text'
import { HAIRLINE, RADIUS, SCRIM_COLOUR, SPACE, themedStyles, useScreen } from '@styles'
import { UiDialog } from '@views/ui'

const MAX_WIDTH = 380
const MODAL_PROPS = {
  overlayBackgroundColor: SCRIM_COLOUR,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape']
}

// Asks before something is done. With children, such as a text field, it sits high, clear of the keyboard.
export default function ConfirmDialog ({
  isOpen = true, title, message, confirmTitle, isDestructive = false, isConfirmDisabled = false, onConfirm, onCancel, children
}) {
  const styles = useStyles()
  const { width, height } = useScreen()
  if (!isOpen) return null

  return (
    <UiDialog
      visible
      disableAnimation
      {...(children ? { top: true } : { center: true })}
      width={Math.min(MAX_WIDTH, width - 2 * SPACE.lg)}
      containerStyle={[styles.dialog, children && { marginTop: height / 8 }]}
      modalProps={{ ...MODAL_PROPS, 'aria-label': title }}
      onDismiss={onCancel}
    >
      <ScrollView bounces={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
        <Text role='heading' variant='title' numberOfLines={4}>{title}</Text>
        {message && <Text tone='muted'>{message}</Text>}
        {children}
        <View style={styles.buttons}>
          <Button title='Cancel' onPress={onCancel} style={styles.button} />
          <Button
            title={confirmTitle}
            kind={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </UiDialog>
  )
}

ConfirmDialog.propTypes = {
  isOpen: PropTypes.bool,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  confirmTitle: PropTypes.string.isRequired,
  isDestructive: PropTypes.bool,
  isConfirmDisabled: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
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
  content: { gap: SPACE.md, padding: SPACE.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md, paddingTop: SPACE.md },
  button: { flexGrow: 1 }
}))
