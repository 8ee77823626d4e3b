import { useState } from 'react'

import ConfirmDialog from '@components/confirm-dialog'
import TextField from '@components/text-field'
import { SCENE_NAME_MAX_LENGTH, SCENE_RULES } from '@core/scenes'
import { cleanFields, nameKey } from '@core/utils'

// What the store would refuse or change is shown as an error, so that no typed text is lost.
function findProblem (name, takenNames) {
  const kept = cleanFields(SCENE_RULES, { name }).name
  if (!kept) return 'A scene needs a name.'
  if (kept !== name.trim()) return `Use ${SCENE_NAME_MAX_LENGTH} characters or fewer.`
  if (takenNames.map(nameKey).includes(nameKey(name))) return 'Another scene has that name.'
}

export default function NameDialog ({ title, confirmTitle, initialName = '', takenNames, onDone, onCancel }) {
  const [name, setName] = useState(initialName)
  const [wasTried, setTried] = useState(false)
  const problem = findProblem(name, takenNames)
  const confirm = () => problem ? setTried(true) : onDone(name)

  return (
    <ConfirmDialog title={title} confirmTitle={confirmTitle} onConfirm={confirm} onCancel={onCancel}>
      <TextField
        autoFocus
        selectTextOnFocus
        label='Scene name'
        hint={`Up to ${SCENE_NAME_MAX_LENGTH} characters.`}
        value={name}
        error={name || wasTried ? problem : undefined}
        onChangeText={setName}
        onSubmitEditing={confirm}
      />
    </ConfirmDialog>
  )
}
