import PropTypes from 'prop-types'
import { Text as NativeText } from 'react-native'

import { limitedType, TYPE, useTheme } from '@styles'

// A title is big already, and shares its line with buttons.
const maxScaleOf = variant => variant === 'title' ? 1.5 : 2

export default function Text ({
  variant = 'body', tone = 'text', maxFontSizeMultiplier = maxScaleOf(variant), style, ...props
}) {
  const theme = useTheme()
  const type = limitedType(variant, maxFontSizeMultiplier)
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[type, { color: theme[tone] }, style]}
    />
  )
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPE)),
  tone: PropTypes.oneOf(['text', 'muted', 'accent', 'onAccent', 'danger'])
}
