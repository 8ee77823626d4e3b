import { memo, useState } from 'react'
import { useStore } from 'react-redux'

import ConfirmDialog from '@components/confirm-dialog'
import IconButton from '@components/icon-button'
import { getPositionMs } from '@core/positions'
import { getIsPlaceWorthKeeping, getTracksInMix, transportActions } from '@core/transport'
import { formatDuration } from '@views/format'

function findPlaceAtRisk (state) {
  const track = getTracksInMix(state).find(({ id }) => getIsPlaceWorthKeeping(state, id))
  return track && { name: track.name, positionMs: getPositionMs(state, track.id) }
}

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
