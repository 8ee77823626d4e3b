import PropTypes from 'prop-types'
import { StyleSheet, View } from 'react-native'

import Icon from '@components/icon'
import Text from '@components/text'
import { SPACE } from '@styles'

// An empty or failed state. Its children are the buttons that say what to do next.
export default function Placeholder ({ icon, title, detail, children }) {
  return (
    <View style={styles.placeholder}>
      {icon && <Icon name={icon} size={36} tone='muted' />}
      <Text variant='heading' style={styles.words}>{title}</Text>
      {detail && <Text variant='caption' tone='muted' style={styles.words}>{detail}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

Placeholder.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  words: { maxWidth: 380, textAlign: 'center' },
  actions: { minWidth: 160, maxWidth: '100%', gap: SPACE.sm, paddingTop: SPACE.md }
})
