import PropTypes from 'prop-types'
import { View } from 'react-native'

import Icon from '@components/icon'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { HAIRLINE, SPACE, themedStyles } from '@styles'

// A full-width row over a hairline. `trailing` is part of the row's own target; `actions` are buttons beside it.
// A disabled row is not dimmed, since its `detail` says why.
export default function ListRow ({
  title, detail, icon, leading, trailing, actions, tone = 'text', isTinted = false, isDisabled = false, titleLines,
  onPress, ...props
}) {
  const styles = useStyles()
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} tone={tone === 'text' ? 'muted' : tone} />)}
      <View style={styles.words}>
        <Text tone={isDisabled ? 'muted' : tone} numberOfLines={titleLines}>{title}</Text>
        {Boolean(detail) && <Text variant='caption' tone='muted'>{detail}</Text>}
      </View>
      {trailing}
    </>
  )
  return (
    <View style={[styles.row, isTinted && styles.tinted]}>
      {onPress
        ? (
          <Touchable {...props} isDisabled={isDisabled} dimsWhenDisabled={false} onPress={onPress} style={styles.main}>
            {content}
          </Touchable>
          )
        : <View style={styles.main}>{content}</View>}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  )
}

ListRow.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  icon: PropTypes.string,
  leading: PropTypes.node,
  trailing: PropTypes.node,
  actions: PropTypes.node,
  isTinted: PropTypes.bool,
  isDisabled: PropTypes.bool,
  titleLines: PropTypes.number,
  onPress: PropTypes.func
}

const useStyles = themedStyles(theme => ({
  row: { flexDirection: 'row', borderBottomWidth: HAIRLINE, borderColor: theme.hairline },
  tinted: { backgroundColor: theme.tint },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm
  },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs }
}))
