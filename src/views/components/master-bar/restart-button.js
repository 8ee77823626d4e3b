import { memo, useState } from 'react'
import { useStore } from 'react-redux'

import ConfirmDialog from '@components/confirm-dialog'
import IconButton from '@components/icon-button'
import { getPositionMs } from '@core/positions'
import { getIsTrackFinished, getTracksInMix, transportActions } from '@core/transport'
import { formatDuration } from '@views/format'

const HARD_TO_FIND_MS = 5 * 60 * 1000

// The place that a restart would lose, if it is far into a work. A place in a single looping file is worth nothing.
const findPlaceAtRisk = state => getTracksInMix(state)
  .filter(({ id, repeat, queue }) => (!repeat || queue.length > 1) && !getIsTrackFinished(state, id))
  .map(({ id, name }) => ({ name, positionMs: getPositionMs(state, id) }))
  .find(({ positionMs }) => positionMs >= HARD_TO_FIND_MS)

// One tap, unless a stray one would cost the listener their place in a book.
function RestartButton () {
  const store = useStore()
  const [place, setPlace] = useState(null)

  function restart () {
    setPlace(null)
    store.dispatch(transportActions.restartAll())
  }

  function askOrRestart () {
    const atRisk = findPlaceAtRisk(store.getState())
    if (atRisk) setPlace(atRisk)
    else restart()
  }

  return (
    <>
      <IconButton icon='restart' label='Restart mix' tone='muted' onPress={askOrRestart} />
      {place && (
        <ConfirmDialog
          title='Restart the mix?'
          message={`You will lose your place in “${place.name}”, at ${formatDuration(place.positionMs)}.`}
          confirmTitle='Restart'
          onConfirm={restart}
          onCancel={() => setPlace(null)}
        />
      )}
    </>
  )
}

export default memo(RestartButton)
