import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@components/icon'
import Text from '@components/text'
import { SPACE } from '@styles'
import { useMeters } from '@views/meters'

// Long enough to read when only the peaks are caught.
const LINGER_MS = 800

function useIsLimiting () {
  const meters = useMeters()
  const [isLimiting, setLimiting] = useState(false)

  useEffect(() => {
    let timer
    const stop = meters.watchLimiter(isLimitingNow => {
      clearTimeout(timer)
      if (isLimitingNow) setLimiting(true)
      else timer = setTimeout(() => setLimiting(false), LINGER_MS)
    })
    return () => {
      stop()
      clearTimeout(timer)
    }
  }, [meters])

  return isLimiting
}

export default function LimiterCue () {
  if (!useIsLimiting()) return null
  return (
    <View accessible role='img' aria-label='The limiter is turning the mix down' style={styles.cue}>
      <Icon name='arrow-collapse-down' size={13} tone='accent' />
      <Text variant='label' tone='accent' numberOfLines={1} style={styles.words}>Limiting</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  cue: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 }
})
