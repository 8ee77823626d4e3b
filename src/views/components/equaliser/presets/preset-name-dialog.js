import { useState } from 'react'

import ConfirmDialog from '@components/confirm-dialog'
import TextField from '@components/text-field'
import { presetNameProblem } from '@core/equaliser'

// Names a new preset or, given `preset`, renames that one.
export default function PresetNameDialog ({ preset, ownPresets, onDone, onClose }) {
  const [name, setName] = useState(preset?.name ?? '')
  const problem = presetNameProblem(name, ownPresets, preset?.id)

  function confirm () {
    if (problem) return
    onDone(name)
    onClose()
  }

  return (
    <ConfirmDialog
      title={preset ? 'Rename preset' : 'Save preset'}
      confirmTitle={preset ? 'Rename' : 'Save'}
      isConfirmDisabled={Boolean(problem)}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <TextField autoFocus selectTextOnFocus label='Preset name' value={name} error={name ? problem : undefined} onChangeText={setName} onSubmitEditing={confirm} />
    </ConfirmDialog>
  )
}
