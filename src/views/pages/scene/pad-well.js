import { useState } from 'react'
import { View } from 'react-native'

import Pad from '@components/pad'
import { HAIRLINE, themedStyles } from '@styles'

// The dark ground, which the pad fills. `initialBox` serves until it has been laid out.
export default function PadWell ({ initialBox, style }) {
  const styles = useStyles()
  const [box, setBox] = useState(initialBox)
  const fit = ({ nativeEvent: { layout } }) =>
    setBox({ width: Math.floor(layout.width), height: Math.floor(layout.height) })
  return <View onLayout={fit} style={[styles.well, style]}>{box?.height > 0 && <Pad {...box} />}</View>
}

const useStyles = themedStyles(theme => ({
  well: {
    alignItems: 'center',
    overflow: 'hidden',
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.well
  }
}))
