import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import ChoiceMark from '@components/choice-mark'
import ConfirmDialog from '@components/confirm-dialog'
import ListRow from '@components/list-row'
import TrackNumber from '@components/track-number'
import { getActiveTrackIds, getActiveTracks } from '@core/tracks'
import { SPACE } from '@styles'
import { getShortNames } from '@views/short-names'

function Choice ({ role, isChosen, ...props }) {
  const mark = <ChoiceMark kind={role} isChosen={isChosen} />
  return <ListRow role={role} aria-checked={isChosen} label={props.title} titleLines={2} trailing={mark} {...props} />
}

// The scene's tracks but `trackId`. Each has its number, colour and short name, so that like names can be told apart.
function TrackChoices ({ trackId, role, chosenIds, onPress }) {
  const tracks = useSelector(getActiveTracks)
  const shortNames = useSelector(getShortNames)
  return tracks.map(({ id, name }, index) => id !== trackId && (
    <Choice
      key={id}
      role={role}
      title={shortNames[id]}
      label={`${name}, track ${index + 1}`}
      leading={<TrackNumber trackId={id} />}
      isChosen={chosenIds.includes(id)}
      onPress={() => onPress(id)}
    />
  ))
}

export function CopyDialog ({ trackId, onCopy, onClose }) {
  const otherIds = useSelector(getActiveTrackIds).filter(id => id !== trackId)
  const [chosenIds, setChosenIds] = useState([])
  const toggle = id => setChosenIds(ids => ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])
  const isAll = chosenIds.length === otherIds.length

  function copy () {
    onCopy(chosenIds)
    onClose()
  }

  return (
    <ConfirmDialog
      title='Copy equaliser to'
      confirmTitle='Copy'
      isConfirmDisabled={!chosenIds.length}
      onConfirm={copy}
      onCancel={onClose}
    >
      <View style={styles.list}>
        {otherIds.length > 2 && (
          <Choice role='checkbox' title='All' isChosen={isAll} onPress={() => setChosenIds(isAll ? [] : otherIds)} />
        )}
        <TrackChoices trackId={trackId} role='checkbox' chosenIds={chosenIds} onPress={toggle} />
      </View>
    </ConfirmDialog>
  )
}

export function CompareDialog ({ trackId, otherId, onChoose, onClose }) {
  function choose (id) {
    onChoose(id)
    onClose()
  }

  return (
    <ConfirmDialog title='Compare with' message='See in which bands this track covers another.' onCancel={onClose}>
      <View role='radiogroup' style={styles.list}>
        <Choice role='radio' title='None' isChosen={!otherId} onPress={() => choose(null)} />
        <TrackChoices trackId={trackId} role='radio' chosenIds={[otherId]} onPress={choose} />
      </View>
    </ConfirmDialog>
  )
}

const styles = StyleSheet.create({
  // Rows bring their own side margins.
  list: { marginHorizontal: -SPACE.lg }
})
