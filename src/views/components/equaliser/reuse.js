import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@components/button'
import { SPACE } from '@styles'

import PresetNameDialog from './presets/preset-name-dialog'
import { CopyDialog } from './track-dialogs'

// The two ways to use a setting again: keep it as a preset, or hand it to other tracks of the scene.
function Reuse ({ trackId, ownPresets, canSave, canCopy, commands: { copyTo, savePreset } }) {
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  return (
    <>
      <View style={styles.buttons}>
        <Button kind='plain' icon='plus' title='Save preset' isDisabled={!canSave} onPress={() => setDialog('save')} />
        {canCopy && <Button kind='plain' icon='content-copy' title='Copy to track' onPress={() => setDialog('copy')} />}
      </View>
      {dialog === 'save' && <PresetNameDialog ownPresets={ownPresets} onDone={savePreset} onClose={close} />}
      {dialog === 'copy' && <CopyDialog trackId={trackId} onCopy={copyTo} onClose={close} />}
    </>
  )
}

export default memo(Reuse)

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: SPACE.xs }
})
