import { connect } from 'react-redux'
import { createSelector, createStructuredSelector, lruMemoize } from 'reselect'

import { getSelectedTrackId, selectionActions } from '@core/selection'
import { getActiveTracks, mixTrackActions } from '@core/tracks'
import { getShortNames } from '@views/short-names'
import { getTrackStatus, isLitStatus } from '@views/track-status'

import { textWidth } from './label-room'
import Pad from './pad'
import { haveSameItems } from './same-items'

// Makes a function that gives back the previous list while its contents are the same.
const listKeeper = () => lruMemoize(list => list, haveSameItems)
const [keepStates, keepSpots] = [listKeeper(), listKeeper()]

const getTrackStates = state => keepStates(getActiveTracks(state).map(({ id, name, color, mode }) => {
  const status = getTrackStatus(state, id)
  return { id, name, color, mode, isHeard: status === 'playing', isDimmed: !isLitStatus(status) }
}))

const getLooks = createSelector([getTrackStates, getShortNames], (tracks, shortNames) => tracks.map((track, index) => {
  // A label has no room to say that a start was left out.
  const shortName = shortNames[track.id].replace(/^…/, '')
  return { ...track, number: index + 1, shortName, nameWidth: textWidth(shortName) }
}))

// Kept apart from the tracks, so that a drag of a volume or an equaliser does not repaint the pad.
const getSpots = createSelector(
  [getActiveTracks],
  tracks => keepSpots(tracks.map(({ x, y, distance }) => ({ x, y, distance })))
)

export default connect(
  createStructuredSelector({ looks: getLooks, spots: getSpots, selectedId: getSelectedTrackId }),
  { onMove: mixTrackActions.edit, onSelect: selectionActions.select }
)(Pad)
