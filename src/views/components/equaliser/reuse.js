import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@components/button'
import Icon from '@components/icon'
import ListRow from '@components/list-row'
import { SPACE } from '@styles'

import PresetNameDialog from './preset-name-dialog'

// The two ways to use a setting again: keep it as a preset, or hand it to another track of the scene.
function Reuse ({ ownPresets, otherTracks, canSave, commands: { copyTo, savePreset } }) {
  const [isNaming, setNaming] = useState(false)
  const [isCopying, setCopying] = useState(false)

  function choose (targetId) {
    copyTo(targetId)
    setCopying(false)
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button kind='plain' icon='plus' title='Save preset' isDisabled={!canSave} onPress={() => setNaming(true)} />
        {otherTracks.length > 0 && (
          <Button
            kind='plain'
            icon={isCopying ? 'chevron-up' : 'content-copy'}
            title='Copy to track'
            aria-expanded={isCopying}
            onPress={() => setCopying(!isCopying)}
          />
        )}
      </View>
      {isCopying && otherTracks.map(({ id, name, color }) => (
        <ListRow
          key={id}
          title={name}
          titleLines={1}
          label={`Copy equaliser to ${name}`}
          leading={<Icon name='circle-medium' size={22} colour={color} />}
          onPress={() => choose(id)}
        />
      ))}
      {isNaming && <PresetNameDialog ownPresets={ownPresets} onDone={savePreset} onClose={() => setNaming(false)} />}
    </>
  )
}

export default memo(Reuse)

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: SPACE.xs }
})
