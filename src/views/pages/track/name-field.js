import { memo, useRef, useState } from 'react'

import TextField from '@components/text-field'
import { TRACK_NAME_MAX_LENGTH } from '@core/tracks'

// Saves as it is typed, so leaving the page loses nothing. While it is blank, the track has its old name.
function NameField ({ name, onEdit }) {
  const [draft, setDraft] = useState(null)
  const oldName = useRef(name)

  function change (text) {
    if (draft === null) oldName.current = name
    setDraft(text)
    onEdit({ name: text.trim() ? text : oldName.current })
  }

  return (
    <TextField
      label='Name'
      value={draft ?? name}
      maxLength={TRACK_NAME_MAX_LENGTH}
      error={draft?.trim() === '' ? 'A track needs a name.' : undefined}
      onChangeText={change}
      onBlur={() => setDraft(null)}
    />
  )
}

export default memo(NameField)
