import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Pill from '@components/pill'
import SectionLabel from '@components/section-label'
import { SPACE } from '@styles'

import LimiterCue from './limiter-cue'

function Toolbar ({ isBypassed, isMetering, canReset, commands: { reset, setBypassed } }) {
  return (
    <View style={styles.bar}>
      <SectionLabel style={styles.title}>Equaliser</SectionLabel>
      <View style={styles.cue}>{isMetering && <LimiterCue />}</View>
      <View style={styles.buttons}>
        <Pill title='Reset' label='Reset equaliser' isDisabled={!canReset} onPress={reset} />
        <Pill
          role='switch'
          title='Bypass'
          label='Bypass equaliser'
          aria-checked={isBypassed}
          isActive={isBypassed}
          onPress={() => setBypassed(!isBypassed)}
        />
      </View>
    </View>
  )
}

export default memo(Toolbar)

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: SPACE.md, paddingRight: SPACE.lg },
  title: { paddingTop: 0, paddingBottom: 0, paddingRight: SPACE.md },
  // It takes only the room that is left, so that the sliders never move under a finger when it appears.
  cue: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm }
})
