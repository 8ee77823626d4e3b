import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import Icon from '@components/icon'
import IconButton from '@components/icon-button'
import Text from '@components/text'
import { RADIUS, SPACE, themedStyles, useScreen } from '@styles'
import { UiToast } from '@views/ui'

const SHOWN_MS = 5000
const MAX_WIDTH = 520
// Clear of the "+" button, and of the buttons at the foot of a sheet.
const BOTTOM_CLEARANCE = 84

export default function Toast ({ notice, onDismiss }) {
  const styles = useStyles()
  const margin = Math.max(0, (useScreen().width - MAX_WIDTH) / 2)
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message)
  }, [notice])
  if (!notice) return null

  const { id, message, kind, isSticky } = notice
  const dismiss = () => onDismiss(id)
  return (
    <View style={[styles.anchor, { left: margin, right: margin }]}>
      <UiToast key={id} visible position='bottom' autoDismiss={isSticky ? undefined : SHOWN_MS} onDismiss={dismiss}>
        <View role='alert' style={styles.toast}>
          {kind === 'error' && <Icon name='alert-circle-outline' size={20} tone='danger' />}
          <Text style={styles.message}>{message}</Text>
          <IconButton icon='close' label='Dismiss' size={20} tone='muted' onPress={dismiss} />
        </View>
      </UiToast>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  anchor: { position: 'absolute', top: 0, bottom: BOTTOM_CLEARANCE, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderColor: theme.rail,
    borderRadius: RADIUS.control,
    backgroundColor: theme.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)'
  },
  message: { flex: 1, paddingVertical: SPACE.md }
}))
