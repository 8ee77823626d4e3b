import { useState } from 'react'

import Icon from '@components/icon'
import Inset from '@components/inset'
import ListRow from '@components/list-row'
import Text from '@components/text'

// The texts are wrapped for 80 columns, which a phone would wrap again.
const unwrap = text => text.trim().replace(/(\S)[ \r]*\n *(?=\S)/g, '$1 ')

export default function LicenceRow ({ names, text }) {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <ListRow
        title={names}
        label={names}
        titleLines={isOpen ? undefined : 1}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={22} tone='muted' />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Inset><Text selectable variant='caption' tone='muted'>{unwrap(text)}</Text></Inset>}
    </>
  )
}
