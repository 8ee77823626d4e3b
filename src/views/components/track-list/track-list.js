import { useCallback, useState } from 'react'
import { FlatList, ScrollView, StyleSheet, View } from 'react-native'

import Button from '@components/button'
import Placeholder from '@components/placeholder'
import Text from '@components/text'
import TrackRow from '@components/track-row'
import { SPACE } from '@styles'

import useReveal from './use-reveal'

function Hint () {
  return (
    <Text variant='note' tone='muted' style={styles.hint}>
      Drag or pinch a dot. Double-tap to centre it.
    </Text>
  )
}

function Rows ({ trackIds, selectedId, selectionCount, onSelect, onOpen }) {
  const [rowHeight, setRowHeight] = useState(0)
  const revealProps = useReveal({ trackIds, selectedId, selectionCount, rowHeight, onSelect })

  const renderRow = useCallback(({ item, index }) => (
    <View onLayout={({ nativeEvent }) => index === 0 && setRowHeight(nativeEvent.layout.height)}>
      <TrackRow trackId={item} onOpen={onOpen} />
    </View>
  ), [onOpen])

  // With this the list can scroll to a row that it has not drawn yet.
  const getItemLayout = (ids, index) => ({ index, length: rowHeight, offset: index * rowHeight })

  return (
    <FlatList
      {...revealProps}
      testID='track-list'
      data={trackIds}
      keyExtractor={String}
      renderItem={renderRow}
      getItemLayout={rowHeight > 0 ? getItemLayout : undefined}
      indicatorStyle='white'
      ListFooterComponent={Hint}
    />
  )
}

export default function TrackList (props) {
  if (props.trackIds.length > 0) return <Rows {...props} />
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <Placeholder title='No sounds yet — add audio or video files' detail='Headphones are recommended.'>
        <Button kind='primary' icon='plus' title='Add' label='Add sounds' onPress={() => props.onOpen('/add')} />
      </Placeholder>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  hint: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, textAlign: 'center' }
})
