import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import Icon from '@components/icon'
import Touchable from '@components/touchable'
import { getIsTrackPlayable } from '@core/queue'
import { selectionActions } from '@core/selection'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { getSoloTrackId, transportActions } from '@core/transport'
import { RADIUS, themedStyles } from '@styles'

// A dot under the icon shows that it is on, as well as the colour.
function Toggle ({ trackId, icon, isOn, action, ...props }) {
  const styles = useStyles()
  const dispatch = useDispatch()

  function toggle () {
    dispatch(action)
    dispatch(selectionActions.select(trackId))
  }

  return (
    <Touchable role='switch' aria-checked={isOn} onPress={toggle} style={styles.toggle} {...props}>
      <Icon name={icon} size={20} tone={isOn ? 'accent' : 'outline'} />
      {isOn && <View style={styles.dot} />}
    </Touchable>
  )
}

export function RepeatToggle ({ trackId, label }) {
  const isOn = useSelector(state => getMixTrack(state, trackId)?.repeat)
  return (
    <Toggle
      trackId={trackId}
      label={label}
      icon='repeat'
      isOn={isOn}
      action={mixTrackActions.edit(trackId, { repeat: !isOn })}
    />
  )
}

export function SoloToggle ({ trackId, label }) {
  const isOn = useSelector(state => getSoloTrackId(state) === trackId)
  const isPlayable = useSelector(state => getIsTrackPlayable(state, trackId))
  return (
    <Toggle
      trackId={trackId}
      label={label}
      icon='headphones'
      isOn={isOn}
      isDisabled={!isPlayable}
      action={transportActions.toggleSolo(trackId)}
    />
  )
}

const useStyles = themedStyles(theme => ({
  toggle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  dot: { position: 'absolute', bottom: 6, width: 4, height: 4, borderRadius: 2, backgroundColor: theme.accent }
}))
