import { useState } from 'react'

import ConfirmDialog from '@components/confirm-dialog'
import Text from '@components/text'
import TextField from '@components/text-field'
import { presetNamed, presetNameProblem } from '@core/equaliser'

// Names a new preset or, given `preset`, renames that one.
export default function PresetNameDialog ({ preset, ownPresets, onDone, onClose }) {
  const [name, setName] = useState(preset?.name ?? '')
  const problem = presetNameProblem(name, ownPresets, preset?.id)
  const replaced = !preset && !problem && presetNamed(name, ownPresets)
  const verb = preset ? 'Rename' : 'Save'

  function confirm () {
    if (problem) return
    onDone(name)
    onClose()
  }

  return (
    <ConfirmDialog
      title={`${verb} preset`}
      confirmTitle={replaced ? 'Replace' : verb}
      isDestructive={Boolean(replaced)}
      isConfirmDisabled={Boolean(problem)}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label='Preset name'
        value={name}
        error={name ? problem : undefined}
        onChangeText={setName}
        // Replacing takes a press of its own button, so that a quick Enter loses nothing.
        onSubmitEditing={replaced ? undefined : confirm}
      />
      {replaced && (
        <Text role='alert' variant='caption'>You already have “{replaced.name}”. Replace it with this setting?</Text>
      )}
    </ConfirmDialog>
  )
}
