import PropTypes from 'prop-types'
import { useRef, useState } from 'react'
import { TextInput, View } from 'react-native'

import Text from '@components/text'
import { RADIUS, SPACE, TARGET_SIZE, TYPE, themedStyles, useTheme } from '@styles'
import useTapGuard from '@views/use-tap-guard'

// A labelled TextInput, with its unit inside and its error or hint below. Other props go to the input.
export default function TextField ({ label, unit, hint, error, style, onFocus, onBlur, ...props }) {
  const styles = useStyles()
  const theme = useTheme()
  const [isFocused, setFocused] = useState(false)
  const inputRef = useRef()
  const { guardProps, allowsTap } = useTapGuard()

  function focus (event) {
    if (!allowsTap()) return inputRef.current.blur()
    setFocused(true)
    onFocus?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant='label' tone='muted'>{label}</Text>
      <View {...guardProps} style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance='dark'
          enterKeyHint='done'
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.muted}
          selectionColor={theme.accent}
          {...props}
          onFocus={focus}
          onBlur={event => { setFocused(false); onBlur?.(event) }}
          style={styles.input}
        />
        {unit && <Text tone='muted' style={styles.unit}>{unit}</Text>}
      </View>
      {error
        ? <Text role='alert' aria-live='polite' variant='caption' tone='danger'>{error}</Text>
        : hint && <Text variant='caption' tone='muted'>{hint}</Text>}
    </View>
  )
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  unit: PropTypes.string,
  hint: PropTypes.string,
  error: PropTypes.string
}

const useStyles = themedStyles(theme => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADIUS.control
  },
  focused: { borderColor: theme.text },
  invalid: { borderColor: theme.danger },
  // The box shows the focus. A line height would push a one-line input's text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid'
  },
  unit: { paddingRight: SPACE.md }
}))
