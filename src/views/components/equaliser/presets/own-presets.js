import { memo, useState } from 'react'

import ConfirmDialog from '@components/confirm-dialog'
import EqualiserCurve from '@components/equaliser-curve'
import IconButton from '@components/icon-button'
import ListRow from '@components/list-row'
import { useTheme } from '@styles'

import PresetNameDialog from './preset-name-dialog'

function OwnPreset ({ preset, ownPresets, isCurrent, commands }) {
  const theme = useTheme()
  const [question, setQuestion] = useState(null)
  const close = () => setQuestion(null)
  const { id, name, eq } = preset

  return (
    <>
      <ListRow
        role='radio'
        aria-checked={isCurrent}
        label={name}
        title={name}
        titleLines={2}
        tone={isCurrent ? 'accent' : 'text'}
        leading={<EqualiserCurve bands={eq} width={22} colour={isCurrent ? theme.accent : theme.muted} />}
        onPress={() => commands.setBands(eq)}
        actions={(
          <>
            <IconButton icon='pencil-outline' size={20} tone='muted' label={`Rename ${name}`} onPress={() => setQuestion('rename')} />
            <IconButton icon='trash-can-outline' size={20} tone='muted' label={`Delete ${name}`} onPress={() => setQuestion('delete')} />
          </>
        )}
      />
      {question === 'rename' && (
        <PresetNameDialog preset={preset} ownPresets={ownPresets} onDone={newName => commands.renamePreset(id, newName)} onClose={close} />
      )}
      <ConfirmDialog
        isOpen={question === 'delete'}
        isDestructive
        title={`Delete “${name}”?`}
        message='Tracks that use this preset keep their sound.'
        confirmTitle='Delete'
        onConfirm={() => commands.removePreset(id)}
        onCancel={close}
      />
    </>
  )
}

const OwnPresetRow = memo(OwnPreset)

export default function OwnPresets ({ ownPresets, isCurrent, commands }) {
  return ownPresets.map(preset => (
    <OwnPresetRow key={preset.id} preset={preset} ownPresets={ownPresets} isCurrent={isCurrent(preset)} commands={commands} />
  ))
}
