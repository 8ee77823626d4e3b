import PropTypes from 'prop-types'

import Icon from '@components/icon'

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' }
}

export default function ChoiceMark ({ kind = 'radio', isChosen }) {
  return <Icon name={ICONS[kind][isChosen ? 'on' : 'off']} size={22} tone={isChosen ? 'accent' : 'muted'} />
}

ChoiceMark.propTypes = {
  kind: PropTypes.oneOf(Object.keys(ICONS)),
  isChosen: PropTypes.bool.isRequired
}
