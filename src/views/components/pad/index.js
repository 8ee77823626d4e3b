import { connect, shallowEqual } from 'react-redux'
import { createSelector, lruMemoize } from 'reselect'

import { getIsTrackPlayable } from '@core/queue'
import { getActiveTracks, mixTrackActions } from '@core/tracks'
import { getIsTrackSounding } from '@core/transport'

import Pad from './pad'

// Gives back the previous list while its contents are the same.
const keepIfSame = lruMemoize(list => list, (a, b) => a.length === b.length && a.every((item, index) => shallowEqual(item, b[index])))

const getLooks = state => keepIfSame(getActiveTracks(state).map(({ id, name, color, mode }) => ({
  id,
  name,
  color,
  mode,
  isSounding: getIsTrackSounding(state, id),
  isMissing: !getIsTrackPlayable(state, id)
})))

const getSpots = createSelector(
  [getActiveTracks],
  tracks => Object.fromEntries(tracks.map(({ id, x, y, distance }) => [id, { x, y, distance }]))
)

export default connect(
  state => ({ looks: getLooks(state), spots: getSpots(state) }),
  { onMove: mixTrackActions.edit }
)(Pad)
