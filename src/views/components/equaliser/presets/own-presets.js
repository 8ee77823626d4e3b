import { memo, useState } from 'react'

import ConfirmDialog from '@components/confirm-dialog'
import EqualiserCurve from '@components/equaliser-curve'
import IconButton from '@components/icon-button'
import ListRow from '@components/list-row'
import { useTheme } from '@styles'

import PresetNameDialog from './preset-name-dialog'

const QUIET = { size: 20, tone: 'muted' }

function OwnPreset ({ preset, ownPresets, isCurrent, commands }) {
  const theme = useTheme()
  const [question, setQuestion] = useState(null)
  const ask = question => () => setQuestion(question)
  const close = ask(null)
  const { id, name, eq } = preset
  const rename = newName => commands.renamePreset(id, newName)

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
        onPress={() => commands.choosePreset(preset)}
        actions={(
          <>
            <IconButton icon='pencil-outline' {...QUIET} label={`Rename ${name}`} onPress={ask('rename')} />
            <IconButton icon='trash-can-outline' {...QUIET} label={`Delete ${name}`} onPress={ask('delete')} />
          </>
        )}
      />
      {question === 'rename' && (
        <PresetNameDialog preset={preset} ownPresets={ownPresets} onDone={rename} onClose={close} />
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

function OwnPresets ({ ownPresets, currentId, commands }) {
  return ownPresets.map(preset => (
    <OwnPreset key={preset.id} isCurrent={preset.id === currentId} {...{ preset, ownPresets, commands }} />
  ))
}

export default memo(OwnPresets)
