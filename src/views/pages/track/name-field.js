import { memo, useState } from 'react'

import TextField from '@components/text-field'
import { TRACK_NAME_MAX_LENGTH } from '@core/tracks'

// Saves as it is typed, so leaving the page loses nothing. A blank name is not saved.
function NameField ({ name, onEdit }) {
  const [draft, setDraft] = useState(null)

  function change (text) {
    setDraft(text)
    if (text.trim()) onEdit({ name: text })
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
