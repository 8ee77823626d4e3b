import { useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import Icon from '@components/icon'
import IconButton from '@components/icon-button'
import Pill from '@components/pill'
import Text from '@components/text'
import { HAIRLINE, SPACE, themedStyles } from '@styles'
import { UiToast } from '@views/ui'

const SHORTEST_MS = 5000
const UNDO_MS = 12000
const READING_MS_PER_CHARACTER = 70

function Toast ({ notice: { id, message, detail, kind, isSticky, undo }, onDismiss, onUndo, onHeight }) {
  const styles = useStyles()
  const words = [message, detail].filter(Boolean).join('. ')
  useEffect(() => { AccessibilityInfo.announceForAccessibility(words) }, [words])

  const dismiss = () => onDismiss(id)
  const shownMs = Math.max(undo ? UNDO_MS : SHORTEST_MS, words.length * READING_MS_PER_CHARACTER)
  return (
    <UiToast visible position='bottom' autoDismiss={isSticky ? undefined : shownMs} onDismiss={dismiss}>
      <View role='alert' onLayout={event => onHeight(event.nativeEvent.layout.height)} style={styles.toast}>
        {kind === 'error' && <Icon name='alert-circle-outline' size={20} tone='danger' />}
        <View style={styles.words}>
          <Text numberOfLines={isSticky ? undefined : 3}>{message}</Text>
          {Boolean(detail) && <Text variant='caption' tone='muted' numberOfLines={6}>{detail}</Text>}
        </View>
        {undo && <Pill isActive title='Undo' onPress={() => { dismiss(); onUndo(undo) }} />}
        <IconButton icon='close' label='Dismiss' size={20} tone='muted' onPress={dismiss} />
      </View>
    </UiToast>
  )
}

// The toast gets a strip of its own below the screens, so that it covers no control.
export default function ToastFrame ({ notice, onDismiss, onUndo, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [height, setHeight] = useState(0)
  const hasNotice = Boolean(notice)
  const screenInsets = useMemo(() => hasNotice ? { ...insets, bottom: 0 } : insets, [insets, hasNotice])
  const clearance = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <>
      <View style={styles.screens}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {notice && (
        <View style={[styles.strip, clearance]}>
          <View style={{ height }}>
            <Toast key={notice.id} notice={notice} onDismiss={onDismiss} onUndo={onUndo} onHeight={setHeight} />
          </View>
        </View>
      )}
    </>
  )
}

const useStyles = themedStyles(theme => ({
  screens: { flex: 1, overflow: 'hidden' },
  strip: { borderTopWidth: HAIRLINE, borderColor: theme.hairline, backgroundColor: theme.raised },
  toast: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  words: { flex: 1, gap: 2, paddingVertical: SPACE.md }
}))
