import PropTypes from 'prop-types'
import { Text as NativeText } from 'react-native'

import { TYPE, useTheme } from '@styles'

const MAX_TEXT_SCALE = 2

export default function Text ({ variant = 'body', tone = 'text', style, ...props }) {
  const theme = useTheme()
  return <NativeText maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} style={[TYPE[variant], { color: theme[tone] }, style]} />
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPE)),
  tone: PropTypes.oneOf(['text', 'muted', 'accent', 'onAccent', 'danger'])
}
