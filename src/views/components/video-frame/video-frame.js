import { useEffect, useState } from 'react'
import { View } from 'react-native'

import Icon from '@components/icon'
import Touchable from '@components/touchable'
import { watchBackground } from '@platform/system/app-state'
import { HAIRLINE, RADIUS, SCRIM_COLOUR, SPACE, themedStyles } from '@styles'

import Picture from './picture'

const FRAME_HEIGHT = 180

// The picture is fitted inside a frame of one height, so an upright video moves nothing on the page.
export default function VideoFrame ({ item, offsetMs, speed, onHide }) {
  const styles = useStyles()
  const [isInBackground, setInBackground] = useState(false)
  useEffect(() => watchBackground(setInBackground), [])
  if (!item) return null

  return (
    <Touchable
      testID='video-frame'
      label={`Hide the picture of ${item.name}`}
      onPress={onHide}
      style={styles.frame}
      pressedStyle={styles.pressed}
    >
      {!isInBackground && <Picture key={item.id} path={item.path} offsetMs={offsetMs} speed={speed} />}
      <View style={styles.cue}><Icon name='eye-off-outline' size={18} /></View>
    </Touchable>
  )
}

const useStyles = themedStyles(theme => ({
  frame: {
    height: FRAME_HEIGHT,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.well
  },
  pressed: { opacity: 0.75 },
  cue: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.md,
    padding: 7,
    borderRadius: RADIUS.round,
    backgroundColor: SCRIM_COLOUR
  }
}))
