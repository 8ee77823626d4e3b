import { useCallback } from 'react'
import { FlatList, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '@components/button'
import IconButton from '@components/icon-button'
import Placeholder from '@components/placeholder'
import Text from '@components/text'
import TrackRow from '@components/track-row'
import { SPACE, themedStyles } from '@styles'

import useRevealAdded from './use-reveal-added'

const ADD_BUTTON_SIZE = 56

function Hint () {
  return <Text variant='caption' tone='muted'>Drag a dot to place it, pinch to bring it nearer, or double-tap to centre it.</Text>
}

export default function TrackList ({ trackIds, onOpen }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const renderRow = useCallback(({ item }) => <TrackRow trackId={item} onOpen={onOpen} />, [onOpen])
  const revealAdded = useRevealAdded(trackIds)
  const add = () => onOpen('/add')

  if (trackIds.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
        <Placeholder title='No sounds yet — add audio or video files' detail='Headphones are recommended.'>
          <Button kind='primary' icon='plus' title='Add' label='Add sounds' onPress={add} />
        </Placeholder>
      </ScrollView>
    )
  }

  return (
    <View style={styles.list}>
      <FlatList
        {...revealAdded}
        data={trackIds}
        keyExtractor={String}
        renderItem={renderRow}
        indicatorStyle='white'
        ListFooterComponent={Hint}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
      <IconButton
        icon='plus'
        label='Add sounds'
        size={28}
        tone='onAccent'
        onPress={add}
        style={[styles.add, { bottom: bottom + SPACE.lg }]}
        pressedStyle={styles.addPressed}
      />
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  list: { flex: 1 },
  // Also the room that lets the last row scroll clear of the "+" button.
  footer: {
    justifyContent: 'center',
    minHeight: ADD_BUTTON_SIZE + 2 * SPACE.lg,
    padding: SPACE.lg,
    paddingRight: ADD_BUTTON_SIZE + 2 * SPACE.lg
  },
  add: {
    position: 'absolute',
    right: SPACE.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    backgroundColor: theme.accent,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.55)'
  },
  addPressed: { transform: [{ scale: 0.92 }] }
}))
